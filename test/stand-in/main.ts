/** `npm run stand-in`: prints one line of JSON once it is ready. */

import { untilStopped } from '@leeward/dev/untilStopped';

import { startStandIn } from './standIn';
import { buildWebApp } from '../../scripts/webApp';

let webApp: Promise<void> | undefined;

const { url, caFile, stop } = await startStandIn({
    environment: { DATABASE_URL: process.env.DATABASE_URL },
    // Built when it is first asked for, so that a test of the API alone never waits for it.
    beforeWebApp: async (_request, _response, next) => {
        await (webApp ??= buildWebApp());
        next();
    },
});

const stopped = untilStopped();
console.log(JSON.stringify({ url, caFile }));
await stopped;
await stop();
