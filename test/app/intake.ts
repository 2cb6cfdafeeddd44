import type { TOwnIntake } from '@leeward/core/intake/schemas';

export function anIntake(changes: Partial<TOwnIntake> = {}): TOwnIntake {
    return {
        legalName: 'Sam Rivera',
        preferredName: '',
        dateOfBirth: '1994-03-14',
        phone: '+12125550142',
        state: 'NY',
        emergencyName: 'Elena Rivera',
        emergencyRelationship: 'Sister',
        emergencyPhone: '+12125550177',
        reasons: ['anxiety'],
        reasonNote: '',
        intakeStatus: 'in_progress',
        intakeStep: 0,
        paymentMode: 'insurance',
        consentVersion: null,
        consentAt: null,
        submittedAt: null,
        insuranceCard: { frontImageUrl: null, backImageUrl: null, uploadedAt: null },
        prices: { insurance: { therapy50: 2500, checkin25: 1500 }, self_pay: { therapy50: 14000, checkin25: 7500 } },
        coveredStates: ['NY'],
        providerStates: null,
        ...changes,
    };
}
