import { IDEMPOTENCY_HEADER } from '@leeward/core/api/route';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { allCases } from './allCases';
import { fieldsOf, valueAt, withValueAt } from './fields';
import { oddHeader, oddValueFor, UNSTORABLE_TEXT } from './oddValues';
import { attempt, setStage } from './stage';
import { openClinic } from '../../support/clinic';

const clinic = await openClinic();

const HEADERS = [IDEMPOTENCY_HEADER, 'Accept-Language', 'Content-Type', 'Content-Encoding', 'User-Agent'];
const RUNS_PER_FIELD = Number(process.env.LEEWARD_ODD_RUNS ?? 4);

test.for(allCases)('$name never fails on odd input', async (routeCase) => {
    const { route, allowed } = routeCase;
    const prepare = async () => {
        const { cast, request } = await setStage(clinic, routeCase);
        return { caller: await cast(allowed[0]), request };
    };
    let valid = await prepare();

    async function sendWith([path, value]) {
        const { status, text } = await attempt(valid.caller, route, withValueAt(valid.request, path, value));
        expect(status, `${path.join('.')}: ${text} ${clinic.logs.join()}`).toBeLessThan(500);
        // A change that went through may have used up what the request needs.
        if (status < 300 && route.method !== 'get') valid = await prepare();
    }

    const fields = ['params', 'query', 'body'].flatMap((part) =>
        fieldsOf(route[part])
            .filter(({ path }) => path.length > 0)
            .map(({ path, schema }) => ({ path: [part, ...path], type: schema.type })),
    );
    for (const { path } of fields.filter(({ type }) => type === 'string')) {
        const sendable = UNSTORABLE_TEXT.filter((text) => path[0] === 'body' || text.isWellFormed());
        for (const text of sendable) await sendWith([path, text]);
    }

    const change = fc.oneof(
        fc.tuple(fc.constantFrom(...HEADERS.map((name) => ['headers', name])), oddHeader),
        fc.tuple(fc.constant(['body']), fc.oneof(fc.json(), fc.uint8Array()).map(Buffer.from)),
        ...fields.map(({ path, type }) => fc.tuple(fc.constant(path), oddValueFor(type, valueAt(valid.request, path)))),
    );
    const numRuns = RUNS_PER_FIELD * (fields.length + 1);
    await fc.assert(fc.asyncProperty(change, sendWith), { seed: 4, numRuns, endOnFailure: true });
});
