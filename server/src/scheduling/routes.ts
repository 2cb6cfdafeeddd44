import { type schedulingRoutes } from '@leeward/core/scheduling/routes';

import { type IFeature } from '@/platform/feature';

import { showAppointment } from './appointments/access';
import { bookAppointment } from './appointments/book';
import { cancelAppointment, cancelAppointments } from './appointments/cancel';
import { getAppointmentActivity } from './appointments/getActivity';
import { listAppointments } from './appointments/listAppointments';
import { moveAppointment } from './appointments/move';
import { offerEarlierTimesJob, sendEarlierOfferJob } from './earlier/offerEarlierTimes';
import { setEarlierAlert } from './earlier/setEarlierAlert';
import { catchUpJob } from './lifecycle/catchUp';
import { settleChargeJob } from './money/charges';
import { refundCharge } from './money/refundCharge';
import { sendChangeNoticeJob } from './notices/changeNotices';
import { sendDeclineNoticeJob } from './notices/declineNotice';
import { getCalendarFile } from './notices/getCalendarFile';
import { sendReminderJob } from './notices/reminders';
import { acceptProposal, declineProposal, withdrawProposal } from './proposals/answer';
import { listProposalAnswers } from './proposals/listAnswers';
import { listProposalTimes, proposeTime } from './proposals/propose';
import { endSession } from './sessions/endSession';
import { markNoShow } from './sessions/markNoShow';
import { rateSession } from './sessions/rateSession';
import { refusals } from './text';
import { getAvailability, setAvailability } from './time/availability';
import { getRepeatOffer } from './time/getRepeatOffer';
import { listSlots } from './time/listSlots';

export const scheduling: IFeature<typeof schedulingRoutes> = {
    handlers: {
        getAvailability,
        setAvailability,
        listSlots,
        getRepeatOffer,
        listAppointments,
        getAppointment: (call) => showAppointment(call, call.params.id),
        getAppointmentActivity,
        getCalendarFile,
        bookAppointment,
        moveAppointment,
        cancelAppointment,
        cancelAppointments,
        setEarlierAlert,
        listProposalTimes,
        proposeTime,
        acceptProposal,
        declineProposal,
        withdrawProposal,
        listProposalAnswers,
        endSession,
        markNoShow,
        rateSession,
        refundCharge,
        refundChargeAsOperator: refundCharge,
    },
    refusals,
    jobs: [
        catchUpJob,
        settleChargeJob,
        sendChangeNoticeJob,
        sendDeclineNoticeJob,
        sendReminderJob,
        offerEarlierTimesJob,
        sendEarlierOfferJob,
    ],
};
