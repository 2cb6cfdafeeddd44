import { type TClientFile } from '@leeward/core/operator/schemas';
import { Command } from 'commander';

import { call, HOW_TO_NAME, lookUp } from '@/cli/api/client';
import { remark, report } from '@/cli/terminal/output';
import { confirm } from '@/cli/terminal/questions';

import { appointmentLines, nameOf } from './clientLines';

interface IOptions {
    yes?: true;
}

/** Says what is about to happen, and resolves to the appointments that the operator agreed to cancel. */
async function agreeOn(plan: string, client: TClientFile, { yes }: IOptions): Promise<string[]> {
    const coming = appointmentLines(client);
    const fate =
        coming.length > 0
            ? 'These appointments will be cancelled, and refunded in full:'
            : 'They have no coming appointments.';
    remark([plan, fate, ...coming]);
    if (!yes) await confirm('Go ahead?');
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
    .option('-y, --yes', 'Go ahead without asking')
    .action(async (who: string, toWhom: string, options: IOptions, command: Command) => {
        const client = await call('getClientFile', { params: await lookUp('client', who) });
        const next = await lookUp('provider', toWhom);
        const { provider: present } = client;
        const shownAppointmentIds =
            present && present.id !== next.id
                ? await agreeOn(
                      `${nameOf(client)} will move from ${present.displayName} to ${next.displayName}.`,
                      client,
                      options,
                  )
                : [];
        const body = { providerId: next.id, shownAppointmentIds };
        reportMatch(command, await call('reassignClient', { params: client, body }));
    });

export const dischargeCommand = new Command('discharge')
    .description('End a client’s care, cancelling coming appointments')
    .argument('<client>', HOW_TO_NAME)
    .option('-y, --yes', 'Go ahead without asking')
    .action(async (who: string, options: IOptions, command: Command) => {
        const client = await call('getClientFile', { params: await lookUp('client', who) });
        const plan = `${nameOf(client)} will have no provider, and cannot book. Their journal and past results stay open to them.`;
        const body = { shownAppointmentIds: await agreeOn(plan, client, options) };
        report(command, await call('dischargeClient', { params: client, body }), [`${nameOf(client)} is discharged.`]);
    });
