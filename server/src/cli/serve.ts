import { Command } from 'commander';

import { readSettings } from '@/platform/settings';

import { assets } from './installation';
import { stopSignal } from './lifetime';
import { trustAdvice } from './trustAdvice';

export const serveCommand = new Command('serve')
    .description('Serve the API and the web app over HTTPS, with the settings in the environment')
    .action(async () => {
        const settings = readSettings(process.env);
        // Loaded here, so that the other commands start without the server's libraries.
        const { startServer } = await import('@/server');
        const stopped = stopSignal();
        const server = await startServer({ settings, assets });

        if (server.caFile) console.log(trustAdvice(server.caFile));
        console.log(`Leeward is serving ${server.context.publicUrl}`);
        await stopped;
        await server.stop();
    });
