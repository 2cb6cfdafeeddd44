import { id } from '@leeward/core/api/fields';
import { Command } from 'commander';

import { call, HOW_TO_NAME, lookUp, readSetup } from '@/cli/api/client';
import { report } from '@/cli/terminal/output';
import { spellDollars } from '@/cli/terminal/spelling';
import { readDollars, readerOf } from '@/cli/values';

import { nameOf, spellPrices } from './clientLines';
import { editGivenTo, PRICE_FIELDS, showFields, withFlagsFor } from './setupFields';

const BOOKED_PRICES_STAND = 'Appointments that are already booked keep their price.';

export const pricesCommand = withFlagsFor(PRICE_FIELDS, new Command('prices'))
    .description('Show the clinic’s prices, or change some')
    .action(async (_options, command: Command) => {
        const setup = await readSetup();
        const edits = PRICE_FIELDS.flatMap((field) => editGivenTo(command, field) ?? []);
        for (const edit of edits) edit(setup);
        const lines = showFields(PRICE_FIELDS, setup);
        if (edits.length > 0) {
            await call('saveClinicSetup', { body: setup });
            lines.push('', `Saved. ${BOOKED_PRICES_STAND}`);
        }
        report(command, setup.prices, lines);
    });

const readCopay = (typed: string): number | null => (/^\s*usual\s*$/i.test(typed) ? null : readDollars(typed));

export const copayCommand = new Command('copay')
    .description('Give an insured client a copay of their own')
    .argument('<client>', HOW_TO_NAME)
    .argument('<dollars>', 'for a session of either length, or "usual" for the clinic’s', readCopay)
    .action(async (who: string, copayCents: number | null, _options, command: Command) => {
        const client = await call('setCopay', { params: await lookUp('client', who), body: { copayCents } });
        report(command, client, [`${nameOf(client)} now pays ${spellPrices(client.prices)}.`, BOOKED_PRICES_STAND]);
    });

export const refundCommand = new Command('refund')
    .description('Refund a charge that was kept, in full')
    .argument('<charge>', 'its id, from: leeward ledger --client <client>', readerOf(id))
    .requiredOption('--reason <text>', 'Why; it is kept in the appointment’s history')
    .action(async (chargeId: string, { reason }: { reason: string }, command: Command) => {
        const refund = await call('refundChargeAsOperator', { params: { id: chargeId }, body: { reason } });
        const destination = refund.card ? `${refund.card.brand} ${refund.card.last4}` : 'the client’s account';
        report(command, refund, [`A refund of ${spellDollars(refund.amountCents)} is on its way to ${destination}.`]);
    });
