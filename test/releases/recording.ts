/** What a release leaves for later ones to be tested against: a backup, and what its API said about that clinic. */

import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import { type TTokens } from '@leeward/core/auth/schemas';
import { type TDb } from '@leeward/server/platform/database/database';
import { only, selectRows } from '@leeward/server/platform/database/queries';
import { sql } from 'drizzle-orm';
import { globSync } from 'tinyglobby';

import { type TApi } from '../support/api';

/** By the path that was asked for. */
type TReplies = Record<string, unknown>;

export interface IRecording {
    masterKey: string;
    /** A hash of each migration's text. */
    migrations: string[];
    /** The version of the embedded database's files. An engine opens only its own. */
    catalogVersion: number;
    operator: TReplies;
    people: { tokens: TTokens; replies: TReplies }[];
}

export const backupOf = (release: string): string => join(import.meta.dirname, `${release}.backup`);
const recordingOf = (release: string): string => join(import.meta.dirname, `${release}.json.gz`);

export function listReleases(): string[] {
    return globSync('*.backup', { cwd: import.meta.dirname }).map((file) => basename(file, '.backup'));
}

export function readRecording(release: string): IRecording {
    return JSON.parse(gunzipSync(readFileSync(recordingOf(release))).toString()) as IRecording;
}

export function writeRecording(release: string, backup: Buffer, recording: IRecording): void {
    writeFileSync(backupOf(release), backup, { flag: 'wx' });
    writeFileSync(recordingOf(release), gzipSync(JSON.stringify(recording)), { flag: 'wx' });
}

export async function catalogVersionOf(db: TDb): Promise<number> {
    const query = sql`select catalog_version_no as version from pg_control_system()`;
    return only(await selectRows<{ version: number }>(db, query)).version;
}

function contentOf(type: string, bytes: Buffer): unknown {
    if (type.startsWith('image/')) return createHash('sha256').update(bytes).digest('hex');
    // The gateway's port differs from run to run.
    const text = bytes.toString().replaceAll(/localhost:\d+/g, 'localhost');
    return type.includes('json') ? JSON.parse(text) : text;
}

export async function repliesTo({ http }: TApi, paths: string[]): Promise<TReplies> {
    const replies: TReplies = {};
    for (const path of paths) {
        const { headers, data } = await http.get<Buffer>(path, {
            responseType: 'arraybuffer',
            validateStatus: (status) => status === 200,
        });
        replies[path] = contentOf(String(headers['content-type']), data);
    }
    return replies;
}
