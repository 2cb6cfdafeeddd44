import { type TAppointment, type TProposal } from '@leeward/core/scheduling/schemas';

import { MARKER } from '../../../support/marker';
import { book, feb, join, OFFICE_HOURS } from '../../../support/scheduling';
import { ANY_CLIENT, ANY_PROVIDER, ANY_USER, type ISampleRequest, type IScene, type TRouteCases } from '../routeCase';

type TArrange = (scene: IScene) => Promise<ISampleRequest>;
type TMakeRecord = (scene: IScene) => Promise<{ id: string | null }>;

const BOTH = ['owner', 'provider'] as const;

const booked = ({ owner }: IScene): Promise<TAppointment> => book(owner, feb(8));

const proposed = async (scene: IScene): Promise<TProposal> =>
    scene.provider.proposeTime({ params: await booked(scene), body: { proposedStartAt: feb(9) } });

async function underWay(scene: IScene): Promise<TAppointment> {
    const appointment = await booked(scene);
    await scene.clinic.setClock(feb(8, '09:20'));
    await join(scene.clinic, appointment, 'provider');
    return appointment;
}

async function completed(scene: IScene): Promise<TAppointment> {
    const appointment = await underWay(scene);
    await join(scene.clinic, appointment, 'client');
    return scene.provider.endSession({ params: appointment });
}

const keptCharge: TMakeRecord = async (scene) => ({ id: (await completed(scene)).paymentId });

/** A request whose path names a new record. */
function about(makeRecord: TMakeRecord, rest: ISampleRequest = {}): TArrange {
    return async (scene) => ({ params: { id: (await makeRecord(scene)).id }, ...rest });
}

/** The provider's hours then list the owner's Sunday session as outside them. */
function withSundaySession(request: ISampleRequest): TArrange {
    return ({ clinic, owner }) => clinic.appointment(owner, feb(7)).then(() => request);
}

export const cases: TRouteCases = {
    getAvailability: { allowed: ANY_PROVIDER, arrange: withSundaySession({}) },
    setAvailability: { allowed: ANY_PROVIDER, arrange: withSundaySession({ body: OFFICE_HOURS }) },
    listSlots: { allowed: ANY_USER, arrange: () => ({ query: { type: 'therapy50', date: '2027-02-08' } }) },
    listProposalTimes: { allowed: ['provider'], arrange: about(booked, { query: { date: '2027-02-09' } }) },
    getRepeatOffer: { allowed: ['owner'], arrange: about(booked) },

    listAppointments: {
        allowed: ANY_USER,
        arrange: (scene) => withSundaySession({ query: { clientId: scene.owner.id } })(scene),
    },
    getAppointment: { allowed: BOTH, arrange: about(booked) },
    getAppointmentActivity: { allowed: BOTH, arrange: about(booked) },
    getCalendarFile: { allowed: BOTH, arrange: about(booked) },
    bookAppointment: { allowed: ANY_CLIENT, arrange: () => ({ body: { type: 'therapy50', startAt: feb(8) } }) },
    moveAppointment: { allowed: ['owner'], arrange: about(booked, { body: { startAt: feb(9) } }) },
    cancelAppointment: { allowed: BOTH, arrange: about(booked, { body: { note: MARKER } }) },
    cancelAppointments: {
        allowed: ['provider'],
        arrange: async (scene) => ({ body: { appointmentIds: [(await booked(scene)).id], note: MARKER } }),
    },
    setEarlierAlert: { allowed: ['owner'], arrange: about(booked, { body: { enabled: true } }) },

    proposeTime: { allowed: ['provider'], arrange: about(booked, { body: { proposedStartAt: feb(9) } }) },
    acceptProposal: { allowed: ['owner'], arrange: about(proposed, { body: { clientNote: MARKER } }) },
    declineProposal: { allowed: ['owner'], arrange: about(proposed, { body: { clientNote: MARKER } }) },
    withdrawProposal: { allowed: ['provider'], arrange: about(proposed) },
    listProposalAnswers: {
        allowed: ANY_PROVIDER,
        async arrange(scene) {
            const { id } = await proposed(scene);
            await scene.owner.declineProposal({ params: { id }, body: { clientNote: MARKER } });
            return {};
        },
    },

    endSession: { allowed: ['provider'], arrange: about(underWay) },
    markNoShow: { allowed: ['provider'], arrange: about(underWay) },
    rateSession: {
        allowed: ['owner'],
        arrange: async (scene) => ({ body: { appointmentId: (await completed(scene)).id, stars: 5, comment: MARKER } }),
    },
    refundCharge: { allowed: ['provider'], arrange: about(keptCharge, { body: { reason: MARKER } }) },
    refundChargeAsOperator: { allowed: ['operator'], arrange: about(keptCharge, { body: { reason: MARKER } }) },
};
