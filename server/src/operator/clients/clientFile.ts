import { type TClientFile } from '@leeward/core/operator/schemas';
import { toIso } from '@leeward/core/time/units';

import { readCare } from '@/accounts/care';
import { readInsuranceCard } from '@/intake/insuranceCard';
import { readIntake } from '@/intake/record';
import { readPrices } from '@/payments/billing';
import { type IContext } from '@/platform/context';
import { type TCall } from '@/platform/http/call';
import { type ITransaction } from '@/platform/transaction';
import { findComing } from '@/scheduling/appointments/records';

import { readClient } from './entries';

async function readClientFile(context: IContext, clientId: string): Promise<TClientFile> {
    const { legalName, dateOfBirth, phone, reasons } = await readIntake(context, clientId);
    const coming = await findComing(context, { id: clientId, role: 'client' });
    return {
        ...(await readClient(context, clientId)),
        intake: { legalName, dateOfBirth, phone, reasons },
        insuranceCard: await readInsuranceCard(context, clientId),
        prices: await readPrices(context, await readCare(context, clientId)),
        comingAppointments: coming.map(({ id, type, startAt, copayCents }) => ({
            id,
            type,
            startAt: toIso(startAt),
            refundCents: copayCents,
        })),
    };
}

/** Answers a call about one client with their file, as `change` leaves it. */
export function answerWithFile(
    call: TCall<'getClientFile'>,
    change?: (tx: ITransaction, clientId: string) => Promise<void>,
): Promise<TClientFile> {
    const clientId = call.params.id;
    call.audit.clientIds.add(clientId);
    return call.transaction(async (tx) => {
        await change?.(tx, clientId);
        return readClientFile(tx, clientId);
    });
}
