import { isIPv4 } from 'node:net';

import { Command, InvalidArgumentError } from 'commander';

import { saveFile } from '@/cli/saveFile';
import { report } from '@/cli/terminal/output';
import { readRelay } from '@/platform/settings';
import { type IRelayMachine, MEDIA_PORTS, relayConfiguration } from '@/video/relay/configuration';

function address(given: string): string {
    if (isIPv4(given) && given !== '0.0.0.0') return given;
    throw new InvalidArgumentError('Give one IPv4 address, like 203.0.113.7.');
}

function fileOnRelay(given: string): string {
    if (/^\/[^\n\r]+$/.test(given)) return given;
    throw new InvalidArgumentError('Give the file’s full path on the relay’s machine.');
}

export const relayCommand = new Command('relay')
    .description('Write the video relay’s configuration, for coturn')
    .argument('<file>', 'a new file, to install as turnserver.conf')
    .requiredOption('--ip <address>', 'the address of the relay machine’s own network interface', address)
    .option('--public-ip <address>', 'where the internet reaches it, if that is another address', address)
    .requiredOption('--cert <path>', 'its certificate chain', fileOnRelay)
    .requiredOption('--key <path>', 'its private key', fileOnRelay)
    .action(async (file: string, machine: IRelayMachine, command: Command) => {
        const relay = readRelay(process.env);
        await saveFile(file, [Buffer.from(relayConfiguration(relay, machine))]);
        const { first, last } = MEDIA_PORTS;
        report(command, { file }, [
            `Wrote ${file}. On the relay, open TCP and UDP port ${relay.port}, and UDP ${first} to ${last}.`,
        ]);
    });
