/** The API as the operator, typed by the route table. */

import { text } from 'node:stream/consumers';

import { type TRole } from '@leeward/core/accounts/schemas';
import { type IPage, MAX_PAGE_SIZE, type TPageQuery } from '@leeward/core/api/lists';
import { type TReply, type TRequest } from '@leeward/core/api/route';
import type { TRouteName, TRoutes } from '@leeward/core/api/routes';
import { type TClientFile, type TSavedSetup } from '@leeward/core/operator/schemas';

import { Failure } from '@/cli/failure';

import type { IAnyRequest } from './connection';

export async function* download<TName extends TRouteName>(
    name: TName,
    request: TRequest<TRoutes[TName]> & IAnyRequest,
): AsyncGenerator<Buffer> {
    // Loaded here, once --settings has been read, and never for --help.
    const { send } = await import('./connection');
    yield* send(name, request);
}

export async function call<TName extends TRouteName>(
    name: TName,
    request: TRequest<TRoutes[TName]> & IAnyRequest,
): Promise<TReply<TRoutes[TName]>> {
    const reply = await text(download(name, request));
    return (reply ? JSON.parse(reply) : undefined) as TReply<TRoutes[TName]>;
}

export async function allOf<TItem>(fetchPage: (page: TPageQuery) => Promise<IPage<TItem>>): Promise<TItem[]> {
    const items: TItem[] = [];
    let cursor: string | undefined;
    do {
        const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
        items.push(...page.items);
        cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return items;
}

export const HOW_TO_NAME = 'their id, e-mail address or phone';

export function lookUp(role: TRole, who: string): Promise<TReply<TRoutes['lookUpPerson']>> {
    return call('lookUpPerson', { body: { role, who } });
}

export async function readClientFile(who: string): Promise<TClientFile> {
    return call('getClientFile', { params: await lookUp('client', who) });
}

export async function readSetup(): Promise<TSavedSetup> {
    const setup = await call('getClinicSetup', {});
    if (!setup) throw new Failure('failed', 'The clinic is not set up yet. Run: leeward init');
    return setup;
}
