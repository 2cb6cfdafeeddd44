import { routes } from '@leeward/core/api/routes';
import { auditLog } from '@leeward/server/platform/audit/tables';
import { gt, max } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { allCases } from './allCases';
import { EVERYONE } from './routeCase';
import { attempt, setStage } from './stage';
import { openClinic } from '../../support/clinic';
import { holdsMarker } from '../../support/marker';

const clinic = await openClinic();
const { db } = clinic.context;

const ROLES = { owner: 'client', otherClient: 'client', provider: 'provider', otherProvider: 'provider' };
const STRANGERS = ['otherClient', 'otherProvider'];

function refusalFor(actor, { route: { roles }, strangersGet = 404 }) {
    if (actor === 'nobody') return 401;
    return roles.includes(ROLES[actor] ?? actor) ? strangersGet : 403;
}

async function withAudit(call) {
    const [{ last }] = await db.select({ last: max(auditLog.sequence) }).from(auditLog);
    const reply = await call();
    return {
        ...reply,
        entries: await db
            .select()
            .from(auditLog)
            .where(gt(auditLog.sequence, last ?? 0)),
    };
}

test('every route has one case in test/api/security/cases', () => {
    expect(allCases.map(({ name }) => name).sort()).toEqual(Object.keys(routes).sort());
});

test.for(allCases.filter(({ allowed }) => allowed !== EVERYONE))(
    '$name refuses everyone but $allowed',
    async (routeCase) => {
        const { route, allowed } = routeCase;
        const { cast, request } = await setStage(clinic, routeCase);

        for (const actor of EVERYONE.filter((each) => !allowed.includes(each))) {
            const { status, text } = await attempt(await cast(actor), route, request);
            expect.soft(status, `${actor}: ${text}`).toBe(refusalFor(actor, routeCase));
        }
    },
);

test.for(allCases)('$name serves $allowed, on the record', async (routeCase) => {
    const { name, route, allowed, concernsNoClient } = routeCase;

    for (const actor of allowed) {
        const { cast, request, owner } = await setStage(clinic, routeCase);
        const caller = await cast(actor);
        const { status, text, entries } = await withAudit(() => attempt(caller, route, request));
        expect(status, `${actor}: ${text}`).toBe(route.status ?? 200);
        if (route.roles === 'anyone' || actor === 'owner') continue;

        const showsOwner = text.includes(owner.id) || text.includes(owner.email);
        if (STRANGERS.includes(actor)) {
            const showsWords = holdsMarker(text) && !holdsMarker(JSON.stringify(request));
            expect(showsOwner || showsWords, `${actor} was shown ${text}`).toBe(false);
        } else if (route.audited || showsOwner) {
            const clientIds = expect.arrayContaining(concernsNoClient && !showsOwner ? [] : [owner.id]);
            expect(entries, `the audit log, after ${actor}`).toContainEqual(
                expect.objectContaining({ action: name, actorId: caller.id, clientIds }),
            );
        }
    }
});
