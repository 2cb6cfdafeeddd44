import { type TClientFile } from '@leeward/core/operator/schemas';
import { Command } from 'commander';

import { call, HOW_TO_NAME, lookUp, readClientFile } from '@/cli/api/client';
import { report } from '@/cli/terminal/output';
import { agreeOn, yesOption } from '@/cli/terminal/questions';

import { appointmentLines, nameOf } from './clientLines';

/** Resolves to the appointments that the operator was shown. */
async function agreeToCancel(command: Command, client: TClientFile, plan: string): Promise<string[]> {
    const coming = appointmentLines(client);
    const fate =
        coming.length > 0
            ? 'These appointments will be cancelled, and refunded in full:'
            : 'They have no coming appointments.';
    await agreeOn(command, [plan, fate, ...coming]);
    return client.comingAppointments.map(({ id }) => id);
}

function reportMatch(command: Command, client: TClientFile): void {
    report(command, client, [
        `${nameOf(client)} is with ${client.provider?.displayName}, and can book. Leeward tells them both.`,
    ]);
}

export const assignCommand = new Command('assign')
    .description('Give a waiting or discharged client a provider')
    .argument('<client>', HOW_TO_NAME)
    .argument('<provider>', `licensed in the client’s state: ${HOW_TO_NAME}`)
    .action(async (who: string, toWhom: string, _options, command: Command) => {
        const params = await lookUp('client', who);
        const { id: providerId } = await lookUp('provider', toWhom);
        reportMatch(command, await call('assignClient', { params, body: { providerId } }));
    });

export const reassignCommand = new Command('reassign')
    .description('Move a client to another provider, cancelling coming appointments')
    .argument('<client>', HOW_TO_NAME)
    .argument('<provider>', `the new one: ${HOW_TO_NAME}`)
    .addOption(yesOption)
    .action(async (who: string, toWhom: string, _options, command: Command) => {
        const client = await readClientFile(who);
        const next = await lookUp('provider', toWhom);
        const { provider: present } = client;
        const shownAppointmentIds =
            present && present.id !== next.id
                ? await agreeToCancel(
                      command,
                      client,
                      `${nameOf(client)} will move from ${present.displayName} to ${next.displayName}.`,
                  )
                : [];
        const body = { providerId: next.id, shownAppointmentIds };
        reportMatch(command, await call('reassignClient', { params: client, body }));
    });

export const dischargeCommand = new Command('discharge')
    .description('End a client’s care, cancelling coming appointments')
    .argument('<client>', HOW_TO_NAME)
    .addOption(yesOption)
    .action(async (who: string, _options, command: Command) => {
        const client = await readClientFile(who);
        const plan = `${nameOf(client)} will have no provider, and cannot book. Their journal and past results stay open to them.`;
        const body = { shownAppointmentIds: await agreeToCancel(command, client, plan) };
        report(command, await call('dischargeClient', { params: client, body }), [`${nameOf(client)} is discharged.`]);
    });
