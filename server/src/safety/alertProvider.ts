import { eq } from 'drizzle-orm';

import { linkTo } from '@/accounts/notices';
import { findAssignedProvider } from '@/charts/assignedProvider';
import { type IJob } from '@/platform/jobs/job';
import { spellInstant } from '@/platform/spellInstant';
import { inTransaction } from '@/platform/transaction';

import { findOpenFlag, sendAlert } from './alert';
import { escalateNow } from './escalate';
import { safetyFlags } from './tables';
import { safetyText } from './text';

/** No notification switch silences this. */
export const alertProviderJob: IJob<{ flagId: string; providerId: string }> = {
    kind: 'alertProvider',
    async run(context, { flagId, providerId }) {
        const flag = await findOpenFlag(context, flagId);
        if (!flag) return;
        const provider = await findAssignedProvider(context, flag.clientId);
        if (provider?.id !== providerId) return;

        const isSent = await sendAlert(context, provider, {
            subject: safetyText(provider.language, 'subject'),
            text: safetyText(provider.language, 'providerBody', {
                time: spellInstant(flag.raisedAt, provider),
                link: linkTo(context, `clients/${flag.clientId}`),
            }),
        });
        await inTransaction(context, async (tx) => {
            if (isSent)
                await tx.db
                    .update(safetyFlags)
                    .set({ providerToldAt: tx.clock.now() })
                    .where(eq(safetyFlags.id, flagId));
            else await escalateNow(tx, flagId, 'unreachable');
        });
    },
};
