import { randomUUID } from 'node:crypto';

import { IDEMPOTENCY_HEADER, type IRoute } from '@leeward/core/api/route';

import { type IAuditEntry, writeAudit } from '@/platform/audit/entry';
import { type IContext } from '@/platform/context';
import { claimKey } from '@/platform/idempotency/keys';
import { inTransaction } from '@/platform/transaction';

import { type ICall, type TCaller } from './call';
import { type ICheckedInput } from './validation';

type TAnyCall = ICall<TCaller | null>;

export interface IEndpoint {
    name: string;
    route: IRoute;
    handler: (call: TAnyCall) => unknown;
}

/** Runs a handler with the audit and idempotency that its route declares, so that no handler can forget either. */
export async function perform(
    context: IContext,
    { name, route, handler }: IEndpoint,
    exchange: Pick<TAnyCall, 'caller' | 'request' | 'response'>,
    input: ICheckedInput,
): Promise<unknown> {
    const { caller, request } = exchange;
    const audit: IAuditEntry = {
        action: name,
        actor: caller,
        targetId: input.params?.id ?? null,
        clientIds: new Set(),
    };
    let isAuditOwed = route.audited && !(route.method === 'get' && caller?.role === 'client');
    let clientsOnRecord = Infinity;

    const transaction: TAnyCall['transaction'] = async (work) => {
        const result = await inTransaction(context, async (tx) => {
            const outcome = await work(tx);
            if (isAuditOwed) await writeAudit(tx, audit);
            return outcome;
        });
        if (isAuditOwed) clientsOnRecord = audit.clientIds.size;
        isAuditOwed = false;
        return result;
    };

    const once: TAnyCall['once'] = (work) =>
        transaction(async (tx) => {
            const operationId = randomUUID();
            const key = request.get(IDEMPOTENCY_HEADER);
            const id =
                key && caller
                    ? await claimKey(tx, { callerId: caller.id, key, request: [name, input], operationId })
                    : operationId;
            audit.targetId ??= id;
            if (id === operationId) await work(tx, id);
            else isAuditOwed = false;
            return id;
        });

    const reply = await handler({ ...context, ...exchange, ...input, audit, transaction, once });
    // A reply that is read after the change can show clients whom the change's entry did not name.
    const showsOthers = caller?.role !== 'client' && audit.clientIds.size > clientsOnRecord;
    if (isAuditOwed || showsOthers) await writeAudit(context, audit);
    return reply;
}
