import { eq } from 'drizzle-orm';

import { linkTo } from '@/accounts/notices';
import { findAssignedProvider } from '@/charts/assignedProvider';
import { type IJob } from '@/platform/jobs/job';
import { spellInstant } from '@/platform/spellInstant';
import { inTransaction } from '@/platform/transaction';

import { escalateNow } from './escalate';
import { findOpenFlag } from './flags';
import { sendAlert } from './sendAlert';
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

        const mail = {
            subject: safetyText(provider.language, 'subject'),
            text: safetyText(provider.language, 'providerBody', {
                time: spellInstant(flag.raisedAt, provider),
                link: linkTo(context, `clients/${flag.clientId}`),
            }),
        };
        const escalate = (): Promise<void> => inTransaction(context, (tx) => escalateNow(tx, flagId, 'unreachable'));
        const isSent = await sendAlert(context, provider, mail).catch(async (error: unknown) => {
            // This will be tried again, but the on-call clinician may be reachable now.
            await escalate();
            throw error;
        });
        if (!isSent) return escalate();
        await context.db
            .update(safetyFlags)
            .set({ providerToldAt: context.clock.now() })
            .where(eq(safetyFlags.id, flagId));
    },
};
