import { id } from '@leeward/core/api/fields';
import { stateName } from '@leeward/core/intake/states';
import { spellPhone } from '@leeward/core/phone/phone';
import { type TEscalationReason, type TFlagCause, type TOnCallFlag } from '@leeward/core/safety/schemas';
import { Command } from 'commander';

import { allOf, call } from '@/cli/api/client';
import { report } from '@/cli/terminal/output';
import { spellAddresses, spellTime } from '@/cli/terminal/spelling';
import { inColumns } from '@/cli/terminal/tables';
import { readerOf } from '@/cli/values';

const CAUSES: Record<TFlagCause, string> = {
    questionnaire: 'PHQ-9 item 9 (thoughts of death or self-harm) was above 0',
    message: 'crisis wording in a message to their provider',
    assistant: 'crisis wording to the care assistant',
};

const ESCALATIONS: Record<TEscalationReason, string> = {
    no_provider: 'they have no provider',
    day_off: 'it is their provider’s day off',
    unreachable: 'their provider could not be reached',
    unacknowledged: 'their provider has not acknowledged it',
};

function linesOf({ client, contact, provider, escalation, ...flag }: TOnCallFlag): string[] {
    const told = flag.providerToldAt ? `told ${spellTime(flag.providerToldAt)}` : 'not told yet';
    const emergencyContact = [contact.emergencyName, contact.emergencyRelationship, spellPhone(contact.emergencyPhone)];
    const facts = {
        Client: [...new Set([client.displayName, contact.legalName])].filter(Boolean).join(', legally '),
        Cause: CAUSES[flag.cause],
        Raised: spellTime(flag.raisedAt),
        'For on-call': escalation ? `YES: ${ESCALATIONS[escalation.reason]}` : 'not yet',
        'Reach them at': spellAddresses({ email: flag.email, phone: contact.phone }),
        State: stateName(contact.state),
        'Emergency contact': emergencyContact.filter(Boolean).join(', '),
        Provider: provider ? `${provider.displayName}, ${told}` : 'none',
        Flag: flag.id,
    };
    return [...inColumns(Object.entries(facts)), ''];
}

export const flagsCommand = new Command('flags').description('List open safety flags, or acknowledge one');

flagsCommand
    .command('list', { isDefault: true })
    .description('List the open flags, with those for the on-call clinician first')
    .option('--escalated', 'Only those for the on-call clinician')
    .action(async ({ escalated }: { escalated?: true }, command: Command) => {
        const scope = escalated ? 'escalated' : 'open';
        const flags = await allOf((page) => call('listEscalatedFlags', { query: { ...page, scope } }));
        flags.sort((a, b) => Number(a.escalation === null) - Number(b.escalation === null));
        const lines = [...flags.flatMap(linesOf), 'Once someone has taken one up: leeward flags acknowledge <flag>'];
        report(command, flags, flags.length > 0 ? lines : [`No flag is ${scope}.`]);
    });

flagsCommand
    .command('acknowledge')
    .description('Record that a clinician has taken a flag up, which closes it')
    .argument('<flag>', 'its id', readerOf(id))
    .action(async (flagId: string, _options, command: Command) => {
        await call('acknowledgeFlagAsOperator', { params: { id: flagId } });
        report(command, { id: flagId }, ['Acknowledged.']);
    });
