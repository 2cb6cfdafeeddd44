import { type IPage } from '@leeward/core/api/lists';
import { type TAppointment } from '@leeward/core/scheduling/schemas';
import { dateToDay } from '@leeward/core/time/units';
import { zoneNamed } from '@leeward/core/time/zone';
import { z } from 'zod';

import { cursorNumber, readCursor, toPage } from '@/platform/database/pages';
import { type TCall } from '@/platform/http/call';

import { upToDate } from './access';
import { presentAppointments } from './present';
import { END_OF_TIME, findInRange, LOWEST_ID } from './records';

const cursorKey = z.tuple([cursorNumber, z.uuid()]);

export async function listAppointments(call: TCall<'listAppointments'>): Promise<IPage<TAppointment>> {
    const { from, to, clientId = null, cursor, limit } = call.query;
    const zone = zoneNamed(call.caller.timeZone);
    const since = from ? zone.instantAt(dateToDay(from), 0) : 0;

    const rows = await findInRange(call, call.caller, {
        after: cursor === undefined ? [since, LOWEST_ID] : readCursor(cursor, cursorKey),
        until: to ? zone.instantAt(dateToDay(to) + 1, 0) : END_OF_TIME,
        clientId,
        limit: limit + 1,
    });
    const { items, nextCursor } = toPage(rows, limit, ({ startAt, id }) => [startAt, id]);
    return {
        items: presentAppointments(call, await upToDate(call, items)),
        nextCursor,
    };
}
