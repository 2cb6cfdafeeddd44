import { eq, sql } from 'drizzle-orm';

import { prepared } from '@/platform/database/queries';
import { toClientsOf, toUser } from '@/platform/live/channels';
import { type ITransaction } from '@/platform/transaction';
import { offerEarlierTimesJob } from '@/scheduling/earlier/offerEarlierTimes';
import { earlierAlerts } from '@/scheduling/tables';

const anyAlert = prepared('any_earlier_alert', (db) =>
    db
        .select({ id: earlierAlerts.appointmentId })
        .from(earlierAlerts)
        .where(eq(earlierAlerts.providerId, sql.placeholder('providerId')))
        .limit(1),
);

/** A provider's free times have changed: tells open slot pickers, and whoever is waiting for an earlier time. */
export function announceFreeTimes(tx: ITransaction, providerId: string): void {
    tx.publish(toClientsOf(providerId), { topic: 'slots' });
    tx.publish(toUser(providerId), { topic: 'slots' });
    tx.publish(toUser(providerId), { topic: 'availability' });

    tx.atEnd(`earlier times with ${providerId}`, async () => {
        const [alert] = await anyAlert(tx.db).execute({ providerId });
        if (alert) tx.enqueue(offerEarlierTimesJob, { providerId });
    });
}
