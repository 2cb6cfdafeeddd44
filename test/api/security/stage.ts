import { type Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

import { type IRoute, pathTo } from '@leeward/core/api/route';

import { type IRouteCase, type ISampleRequest, type IScene, type TActor } from './routeCase';
import { type TestClinic } from '../../support/TestClinic';
import { type TApi } from '../../support/api';
import { START } from '../../support/clinic';
import { practice } from '../../support/scheduling';

export interface IStage extends IScene {
    request: ISampleRequest;
    cast: (actor: TActor) => Promise<TApi & { id?: string }>;
}

export async function setStage(clinic: TestClinic, { arrange }: IRouteCase): Promise<IStage> {
    await clinic.setClock(START);
    const { provider, client: owner } = await practice(clinic);
    const players = {
        owner: () => owner,
        provider: () => provider,
        operator: () => ({ ...clinic.operator, id: 'operator' }),
        // The nearest stranger shares the owner's provider.
        otherClient: () => clinic.client(provider),
        otherProvider: () => clinic.provider(),
        nobody: () => clinic.anyone,
    };
    const scene = { clinic, owner, provider };
    return { ...scene, request: (await arrange?.(scene)) ?? {}, cast: async (actor) => players[actor]() };
}

/** Whatever the status and media type. An event stream is closed as soon as it opens. */
export async function attempt(
    { http }: TApi,
    route: IRoute,
    { params, query, body, headers }: ISampleRequest,
): Promise<{ status: number; text: string }> {
    const reply = await http.request<Readable>({
        method: route.method,
        url: pathTo(route, params),
        params: query,
        data: body,
        headers,
        responseType: 'stream',
    });
    const isEndless = String(reply.headers['content-type']).startsWith('text/event-stream');
    if (isEndless) reply.data.destroy();
    return { status: reply.status, text: isEndless ? '' : await text(reply.data) };
}
