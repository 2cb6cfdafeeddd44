import { INTAKE_STEPS, type TIntakeAnswers } from '@leeward/core/intake/schemas';
import { findConsentVersion } from '@leeward/server/clinic/consent';
import { storeRecord, type TIntakeRecord } from '@leeward/server/intake/record';
import { type IContext } from '@leeward/server/platform/context';

type TStory = Omit<TIntakeAnswers, 'legalName' | 'preferredName' | 'state'> & Partial<TIntakeAnswers>;

const SAMS_STORY: TStory = {
    dateOfBirth: '1994-03-14',
    phone: '+12125550142',
    emergencyName: 'Elena Rivera',
    emergencyRelationship: 'Sister',
    emergencyPhone: '+12125550177',
    reasons: ['anxiety', 'stress', 'sleep'],
    reasonNote: 'Since I changed jobs I lie awake going over the day. I’d like to feel like myself again.',
};

const STORIES: Partial<Record<string, TStory>> = {
    'Jordan Lee': {
        dateOfBirth: '1987-11-02',
        phone: '+17185550119',
        emergencyName: 'Chris Donovan',
        emergencyRelationship: 'Partner',
        emergencyPhone: '+17185550164',
        reasons: ['low_mood', 'grief'],
        reasonNote: 'My dad died last year. Everyone else seems to have moved on, and most mornings I can’t get going.',
    },
    'Priya Nair': {
        dateOfBirth: '1991-07-23',
        phone: '+16465550131',
        emergencyName: 'Arjun Nair',
        emergencyRelationship: 'Husband',
        emergencyPhone: '+16465550158',
        reasons: ['stress', 'relationships', 'life_change'],
        reasonNote: 'I’m back on night shifts after our first baby, and I keep snapping at the people I love.',
    },
    'Alex Moreno': {
        legalName: 'Alejandro Moreno Díaz',
        preferredName: 'Alex Moreno',
        dateOfBirth: '2004-02-29',
        phone: '+13475550126',
        emergencyName: 'Lucía Díaz',
        emergencyRelationship: 'Mother',
        emergencyPhone: '+13475550183',
        reasons: ['anxiety', 'self_esteem', 'focus'],
        reasonNote: 'I freeze when I have to speak in class, and I’ve started skipping seminars because of it.',
    },
};

/** Anyone without a story of their own gets Sam's. */
export function finishedIntake(name: string, now: number, consentVersion = 1): TIntakeRecord {
    return {
        step: INTAKE_STEPS.length - 1,
        answers: { legalName: name, preferredName: '', state: 'NY', ...(STORIES[name] ?? SAMS_STORY) },
        consentVersion,
        consentAt: now,
        submittedAt: now,
    };
}

export async function addFinishedIntake(context: IContext, clientId: string, name: string): Promise<void> {
    const consent = await findConsentVersion(context);
    await storeRecord(context, clientId, finishedIntake(name, context.clock.now(), consent?.version));
}
