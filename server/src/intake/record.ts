import { type TIntake, type TIntakeAnswers } from '@leeward/core/intake/schemas';
import { toIso } from '@leeward/core/time/units';

import { readCare } from '@/accounts/care';
import { type IContext } from '@/platform/context';
import { lookUp } from '@/platform/database/lookUp';
import { clientCipher } from '@/platform/keys/clientKeys';

import { intakes } from './tables';

export type TIntakeRecord = Omit<typeof intakes.$inferSelect, 'clientId' | 'answers'> & { answers: TIntakeAnswers };

const UNSTARTED: TIntakeRecord = {
    step: 0,
    answers: {
        legalName: '',
        preferredName: '',
        dateOfBirth: '',
        phone: '',
        state: '',
        emergencyName: '',
        emergencyRelationship: '',
        emergencyPhone: '',
        reasons: [],
        reasonNote: '',
    },
    consentVersion: null,
    consentAt: null,
    submittedAt: null,
};

const intakeOf = lookUp((db, isWanted) => db.select().from(intakes).where(isWanted), {
    name: 'intakes',
    by: intakes.clientId,
    keyOf: ({ clientId }) => clientId,
});

export const intakeLabel = (clientId: string): string => `intake of ${clientId}`;

export async function openRecord(context: IContext, clientId: string): Promise<TIntakeRecord> {
    const row = await intakeOf(context.db, clientId);
    if (!row) return UNSTARTED;
    const cipher = await clientCipher(context, clientId, 'record');
    return { ...row, answers: cipher.openJson(row.answers, intakeLabel(clientId)) as TIntakeAnswers };
}

export async function storeRecord(context: IContext, clientId: string, record: TIntakeRecord): Promise<void> {
    const cipher = await clientCipher(context, clientId, 'record');
    const row = { ...record, clientId, answers: cipher.sealJson(record.answers, intakeLabel(clientId)) };
    await context.db.insert(intakes).values(row).onConflictDoUpdate({ target: intakes.clientId, set: row });
}

/** The caller checks who may see it. */
export async function readIntake(context: IContext, clientId: string): Promise<TIntake> {
    const { intakeStatus, paymentMode } = await readCare(context, clientId);
    const { answers, step, consentVersion, consentAt, submittedAt } = await openRecord(context, clientId);
    return {
        ...answers,
        intakeStatus,
        intakeStep: step,
        paymentMode,
        consentVersion,
        consentAt: toIso(consentAt),
        submittedAt: toIso(submittedAt),
    };
}
