import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { type Readable } from 'node:stream';
import { json } from 'node:stream/consumers';

import { refusalSchema } from '@leeward/core/api/refusals';
import { type IRoute, pathTo, SERVER_TIME_HEADER } from '@leeward/core/api/route';
import { routes, type TRouteName } from '@leeward/core/api/routes';
import { MINUTE } from '@leeward/core/time/units';
import { isAxiosError } from 'axios';
import { z } from 'zod';

import { Failure } from '@/cli/failure';
import { readKeyFile } from '@/platform/keys/keyFile';
import { readLocations } from '@/platform/settings';
import { explainFailure } from '@/platform/tls/explainFailure';
import { createHttpsClient, createTrust } from '@/platform/tls/outgoing';

export interface IAnyRequest {
    params?: Record<string, unknown>;
    query?: unknown;
    body?: unknown;
}

const { publicUrl, port, dataDir, extraCaFile, operatorKeyFile } = readLocations(process.env);
const serverUrl = publicUrl ?? `https://localhost:${port}`;
const https = createHttpsClient(createTrust(extraCaFile, ...[join(dataDir, 'tls/ca.crt')].filter(existsSync)));

/** A newer server can refuse with a code that this command does not know. */
const anyRefusal = refusalSchema.extend({ code: z.string() });

function readOperatorKey(): string {
    if (existsSync(operatorKeyFile)) return readKeyFile(operatorKeyFile).toString('base64');
    throw new Failure(
        'failed',
        `This user finds no operator key at ${operatorKeyFile}. The server makes it when it first starts. Run this as the server’s user and with its settings, or set LEEWARD_OPERATOR_KEY_FILE.`,
    );
}

function refusalIn(reply: unknown): Failure {
    const { code, message } = anyRefusal.parse(reply);
    const wrongKey = `The server at ${serverUrl} does not take the operator key in ${operatorKeyFile}.`;
    return new Failure('failed', code === 'unauthenticated' ? wrongKey : message, code);
}

/** The reply's bytes. It throws unless all of them arrive. */
export async function* send(name: TRouteName, { params, query, body }: IAnyRequest): AsyncGenerator<Buffer> {
    const route: IRoute = routes[name];
    try {
        const { status, headers, data } = await https.request<Readable>({
            method: route.method,
            url: serverUrl + pathTo(route, params),
            params: query,
            data: body,
            headers: { Authorization: `Bearer ${readOperatorKey()}` },
            responseType: 'stream',
            validateStatus: null,
            maxContentLength: -1,
            // A backup starts only once the database has copied every table.
            timeout: route.produces ? 30 * MINUTE : MINUTE,
        });
        if (!headers[SERVER_TIME_HEADER.toLowerCase()]) {
            data.destroy();
            throw new Failure('unreachable', `Something other than Leeward answers at ${serverUrl}, with ${status}.`);
        }
        if (status !== (route.status ?? 200)) throw refusalIn(await json(data));
        yield* data;
    } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ECONNRESET') {
            throw new Failure('unreachable', `The connection to ${serverUrl} broke before the reply was complete.`);
        }
        if (!isAxiosError(error)) throw error;
        throw new Failure('unreachable', `The server at ${serverUrl} cannot be reached. ${explainFailure(error)}`);
    }
}
