import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { Command } from 'commander';

import { assets } from '@/cli/installation';
import { readSettings } from '@/platform/settings';

import { keepRootOutOf } from './ownership';
import { stopSignal } from './stopSignal';
import { trustAdvice } from './trustAdvice';

const WARM_UP_PAUSE_MS = 20;

export const serveCommand = new Command('serve')
    .description('Serve the API and the web app over HTTPS')
    .action(async () => {
        const settings = readSettings(process.env);
        keepRootOutOf(join(settings.dataDir, 'database'));
        // Loaded here, so that the other commands start without the server's libraries.
        const { startServer } = await import('@/server');
        const { logFatalErrors } = await import('@/platform/log');
        const stopped = stopSignal();
        const server = await startServer({ settings, assets });
        logFatalErrors(server.context.log);

        if (server.caFile) console.log(trustAdvice(server.caFile));
        console.log(`Leeward is serving ${server.context.publicUrl}`);
        const { warmUpCrisisRules } = await import('@leeward/core/assistant/crisis/statements');
        void warmUpCrisisRules(() => setTimeout(WARM_UP_PAUSE_MS, undefined, { ref: false }));
        await stopped;
        await server.stop();
    });
