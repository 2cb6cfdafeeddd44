import { resultSchema, submissionSchema } from './schemas';
import { pageOf, pageQuery } from '../api/lists';
import { type TRouteTable } from '../api/route';

export const assessmentRoutes = {
    submitAssessment: {
        method: 'post',
        path: '/assessments',
        summary: 'Score a questionnaire; PHQ-9 item 9 above 0 raises a safety flag',
        roles: ['client'],
        audited: true,
        idempotent: true,
        body: submissionSchema,
        status: 201,
        reply: resultSchema,
    },
    listAssessments: {
        method: 'get',
        path: '/assessments',
        summary: 'List the caller’s results, newest first',
        roles: ['client'],
        audited: false,
        query: pageQuery,
        reply: pageOf(resultSchema),
    },
} as const satisfies TRouteTable;
