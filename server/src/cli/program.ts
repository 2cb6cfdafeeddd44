import { Command, Option } from 'commander';

import { assignCommand, dischargeCommand, reassignCommand } from './coordinator/assignment';
import { clientsCommand } from './coordinator/clients';
import { deletionsCommand } from './coordinator/deletions';
import { auditLogCommand, ledgerCommand } from './coordinator/exports';
import { flagsCommand } from './coordinator/flags';
import { clinicCommand, initCommand } from './coordinator/init';
import { copayCommand, pricesCommand, refundCommand } from './coordinator/money';
import { providersCommand } from './coordinator/providers';
import { doctorCommand } from './doctor/doctor';
import { version } from './installation';
import { loadSettingsFile } from './settingsFile';
import { printableLines } from './terminal/output';
import { backupCommand } from './upkeep/backup';
import { relayCommand } from './upkeep/relay';
import { restoreCommand } from './upkeep/restore';
import { rotateKeyCommand } from './upkeep/rotateKey';
import { serveCommand } from './upkeep/serve';

const COMMANDS = {
    'The clinic:': [initCommand, clinicCommand, providersCommand],
    'Clients:': [clientsCommand, assignCommand, reassignCommand, dischargeCommand, flagsCommand, deletionsCommand],
    'Money and records:': [pricesCommand, copayCommand, refundCommand, ledgerCommand, auditLogCommand],
    'The server:': [serveCommand, doctorCommand, relayCommand, backupCommand, restoreCommand, rotateKeyCommand],
};

export const program: Command = new Command('leeward')
    .description('Run a Leeward server, and do the care coordinator’s jobs on it.')
    .addOption(new Option('--settings <file>', 'Read settings from a file of NAME=value lines').env('LEEWARD_SETTINGS'))
    .option('--json', 'Print the result, or the error, as JSON')
    .version(version, '-V, --version', 'Show the version')
    .helpOption('-h, --help', 'Show help')
    .helpCommand('help [command]', 'Show help')
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({
        outputError(text, write) {
            if (!program.getOptionValue('json')) write(printableLines(text));
        },
    })
    .exitOverride()
    .hook('preAction', (command) => {
        const { settings } = command.opts<{ settings?: string }>();
        if (settings) loadSettingsFile(settings);
    });

function passSettingsDown(parent: Command): void {
    for (const command of parent.commands) passSettingsDown(command.copyInheritedSettings(parent).helpCommand(false));
}

for (const [heading, commands] of Object.entries(COMMANDS)) {
    for (const command of commands) program.addCommand(command.helpGroup(heading));
}
passSettingsDown(program);
