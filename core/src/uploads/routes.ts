import { MAX_IMAGE_MEGABYTES } from './policy';
import { UPLOAD_FIELD, uploadSchema } from './schemas';
import { idParams } from '../api/fields';
import { type TRouteTable } from '../api/route';

export const uploadRoutes = {
    createUpload: {
        method: 'post',
        path: '/uploads',
        summary: `Keep a JPEG or PNG of up to ${MAX_IMAGE_MEGABYTES} MB, sent in the field “${UPLOAD_FIELD}”`,
        roles: ['client'],
        audited: true,
        idempotent: true,
        consumes: 'multipart/form-data',
        status: 201,
        reply: uploadSchema,
    },
    getUpload: {
        method: 'get',
        path: '/uploads/:id',
        summary: 'Read an image: a client their own, and the operator an insurance card',
        roles: ['client', 'provider', 'operator'],
        audited: true,
        params: idParams,
        produces: 'image/*',
    },
} as const satisfies TRouteTable;
