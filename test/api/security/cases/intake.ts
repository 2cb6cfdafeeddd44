import { uploadPhoto } from '../../../support/images';
import { ANSWERS } from '../../../support/intake';
import { MARKER } from '../../../support/marker';
import { ANY_CLIENT, type IRouteCase, type TRouteCases } from '../routeCase';

const REASONS = { ...ANSWERS.reasons, reasonNote: MARKER };

const saving = (body: object): IRouteCase => ({ allowed: ANY_CLIENT, arrange: () => ({ body }) });

export const cases: TRouteCases = {
    getIntake: { allowed: ANY_CLIENT, arrange: ({ owner }) => owner.saveReasons({ body: REASONS }).then(() => ({})) },
    savePersonalDetails: saving({ ...ANSWERS.personal, legalName: MARKER }),
    saveEmergencyContact: saving({ ...ANSWERS.emergency, emergencyName: MARKER, emergencyRelationship: MARKER }),
    saveReasons: saving(REASONS),
    saveCardSide: {
        allowed: ['owner'],
        arrange: async ({ owner }) => ({ body: { side: 'front', uploadId: (await uploadPhoto(owner)).id } }),
    },
    savePaymentChoice: saving({ paymentMode: 'self_pay' }),
    saveAgreement: {
        allowed: ANY_CLIENT,
        arrange: async ({ owner }) => ({
            body: { telehealth: true, privacy: true, version: (await owner.getConsent()).version },
        }),
    },
    submitIntake: { allowed: ANY_CLIENT },
};
