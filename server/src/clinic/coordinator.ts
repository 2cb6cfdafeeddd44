import { deliver } from '@/accounts/notices';
import { type IJob } from '@/platform/jobs/job';
import { type ITransaction } from '@/platform/transaction';

import { findClinic } from './clinic';

/** These name the client by id alone. They are in English, as the command that they point to is. */
const NOTICES = {
    intakeSubmitted: { subject: 'A new client is waiting for a provider', command: 'clients show' },
    insuranceChanged: { subject: 'A client changed their insurance details', command: 'clients card' },
    deletionRequested: { subject: 'Someone asked for their account to be deleted', command: 'deletions carry-out' },
    stateNotCovered: {
        subject: 'A client moved to a state that their provider does not cover',
        command: 'clients show',
    },
};

type TCoordinatorNotice = keyof typeof NOTICES;

export const coordinatorNoticeJob: IJob<{ notice: TCoordinatorNotice; clientId: string }> = {
    kind: 'coordinatorNotice',
    async run(context, { notice, clientId }) {
        const { subject, command } = NOTICES[notice];
        const email = (await findClinic(context))?.coordinatorEmail;
        const text = `${subject}. To see more, run:\n\nleeward ${command} ${clientId}`;
        if (!(await deliver(context, { email }, { subject, text }))) {
            context.log.warn({ clientId }, 'The coordinator’s address refused a notice');
        }
    },
};

export function tellCoordinator(tx: ITransaction, notice: TCoordinatorNotice, clientId: string): void {
    tx.enqueue(coordinatorNoticeJob, { notice, clientId });
}
