import { wordingOf } from '@leeward/core/assessments/wording';
import { reasonNames } from '@leeward/core/intake/reasonNames';
import { stateName } from '@leeward/core/intake/states';
import { toIso } from '@leeward/core/time/units';
import { eq } from 'drizzle-orm';

import { findResults, presentResult } from '@/assessments/results';
import { readConsent } from '@/clinic/consent';
import { readIntake } from '@/intake/record';
import { presentPayment } from '@/payments/ledger';
import { ledger } from '@/payments/tables';
import { clientCipher } from '@/platform/keys/clientKeys';
import { findFlags } from '@/safety/flags';
import { openItem } from '@/safety/present';
import { readActivity } from '@/scheduling/appointments/getActivity';
import { presentAppointment } from '@/scheduling/appointments/present';
import { findAll } from '@/scheduling/appointments/records';

import { type TFact, type TSectionReader } from './section';

const intake: TSectionReader = async (context, { user, say, when }) => {
    const data = await readIntake(context, user.id);
    const facts: TFact[] = [
        [say('legalName'), data.legalName],
        [say('dateOfBirth'), data.dateOfBirth],
        [say('phone'), data.phone],
        [say('state'), stateName(data.state)],
        [
            say('emergencyContact'),
            [data.emergencyName, data.emergencyRelationship, data.emergencyPhone].filter(Boolean).join(', '),
        ],
        [say('consent'), data.consentAt && when(data.consentAt)],
        [say('reasons'), data.reasons.map((reason) => reasonNames[user.language][reason]).join(', ')],
    ];
    return { name: 'intake', data, blocks: [{ facts, text: data.reasonNote }] };
};

const consentTexts: TSectionReader = async (context, { user, say }) => {
    const { consentVersion } = await readIntake(context, user.id);
    const data = consentVersion === null ? null : await readConsent(context, user.language, consentVersion);
    const names = ['telehealth', 'privacy'] as const;
    return {
        name: 'consentTexts',
        data,
        blocks: data ? names.map((name) => ({ heading: say(name), text: data[name] })) : [],
    };
};

const appointments: TSectionReader = async (context, { user, say, when }) => {
    const data = [];
    for (const appointment of await findAll(context, user)) {
        const { history, rating } = await readActivity(context, appointment, 'client');
        data.push({ ...presentAppointment(context, appointment), history, rating });
    }
    return {
        name: 'appointments',
        data,
        blocks: data.map(({ startAt, type, status, provider, history, rating }) => ({
            heading: when(startAt),
            facts: [
                [say(type), say(status)],
                [say('provider'), provider.displayName],
                ...history.map(({ note }): TFact => [say('note'), note]),
                [say('rating'), rating && `${'★'.repeat(rating.stars)} ${rating.comment}`],
            ],
        })),
    };
};

const payments: TSectionReader = async ({ db }, { user, say, when }) => {
    const data = (await db.select().from(ledger).where(eq(ledger.clientId, user.id)).orderBy(ledger.sequence)).map(
        presentPayment,
    );
    const facts = data.map(({ createdAt, kind, amountCents, status }): TFact => [
        when(createdAt),
        [say(kind), say('amount', { dollars: amountCents / 100 }), say(status)].join(' · '),
    ]);
    return { name: 'payments', data, blocks: facts.map((fact) => ({ facts: [fact] })) };
};

const questionnaires: TSectionReader = async (context, { user, say, when }) => {
    const cipher = await clientCipher(context, user.id, 'record');
    const rows = (await findResults(context, user.id)).reverse();
    const data = rows.map((row) => presentResult(row, cipher));
    return {
        name: 'questionnaires',
        data,
        blocks: data.map(({ instrument, takenAt, score, answers }) => {
            const wording = wordingOf(instrument, user.language);
            return {
                heading: `${when(takenAt)} · ${say(instrument)}`,
                facts: [
                    [say('score'), String(score)],
                    ...answers.map((answer, item): TFact => [wording.items[item] ?? '', wording.answers[answer]]),
                ],
            };
        }),
    };
};

const safetyAlerts: TSectionReader = async (context, { user, when }) => {
    const cipher = await clientCipher(context, user.id, 'record');
    const data = (await findFlags(context, user.id)).reverse().map((flag) => ({
        cause: flag.cause,
        // If they left the questionnaire unfinished, no result holds it.
        answer: openItem(flag, cipher)?.answer ?? null,
        raisedAt: toIso(flag.raisedAt),
        acknowledgedAt: toIso(flag.acknowledgedAt),
    }));
    return { name: 'safetyAlerts', data, blocks: data.map(({ raisedAt }) => ({ text: when(raisedAt) })) };
};

export const RECORD_SECTIONS = [intake, consentTexts, appointments, payments, questionnaires, safetyAlerts];
