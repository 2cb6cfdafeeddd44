import { expect, test } from 'vitest';

import { obstacleTo } from './states';
import { cancelTerms, moveTerms } from './terms';
import { DAY, HOUR, MINUTE } from '../time/units';

const startAt = Date.parse('2027-02-08T14:00:00Z');
const scheduled = {
    status: 'scheduled',
    type: 'therapy50',
    startAt,
    copayCents: 2500,
    completedAt: null,
    completedBy: null,
    clientJoined: false,
    providerJoined: false,
    isRated: false,
};
const END = 65 * MINUTE;
const byClock = { status: 'completed', completedAt: startAt + END, completedBy: 'system' };

test.each([
    ['move', 'client', {}, -1, null],
    ['move', 'client', {}, 0, 'already_started'],
    ['move', 'provider', {}, -DAY, 'forbidden'],
    ['cancel', 'client', { status: 'reschedule_proposed' }, -DAY, null],
    ['cancel', 'client', {}, 0, 'already_started'],
    ['cancel', 'provider', {}, HOUR, null],
    ['cancel', 'provider', byClock, DAY, 'appointment_closed'],
    ['propose', 'provider', {}, -2 * HOUR - 1, null],
    ['propose', 'provider', {}, -2 * HOUR, 'proposal_too_late'],
    ['propose', 'provider', { status: 'reschedule_proposed' }, -DAY, 'proposal_pending'],
    ['join', 'client', {}, -10 * MINUTE - 1, 'join_too_early'],
    ['join', 'client', {}, -10 * MINUTE, null],
    ['join', 'provider', {}, 50 * MINUTE, null],
    ['join', 'provider', {}, 50 * MINUTE + 1, 'join_too_late'],
    ['end', 'provider', {}, MINUTE, 'not_joined'],
    ['end', 'provider', { providerJoined: true }, MINUTE, null],
    ['markNoShow', 'provider', {}, 15 * MINUTE - 1, 'no_show_too_early'],
    ['markNoShow', 'provider', {}, 15 * MINUTE, null],
    ['markNoShow', 'provider', { clientJoined: true }, HOUR, 'client_joined'],
    ['markNoShow', 'provider', byClock, END + 7 * DAY, null],
    ['markNoShow', 'provider', byClock, END + 7 * DAY + 1, 'no_show_too_late'],
    ['markNoShow', 'provider', { ...byClock, isRated: true }, DAY, 'appointment_closed'],
    ['markNoShow', 'provider', { ...byClock, completedBy: 'provider' }, DAY, 'appointment_closed'],
    ['rate', 'client', {}, MINUTE, 'not_completed'],
    ['rate', 'client', byClock, END + 14 * DAY, null],
    ['rate', 'client', byClock, END + 14 * DAY + 1, 'rating_too_late'],
    ['rate', 'client', { ...byClock, isRated: true }, DAY, 'already_rated'],
])('%s by the %s on %j, %i ms after the start: %s', (action, role, changes, offset, expected) => {
    expect(obstacleTo(action, { ...scheduled, ...changes }, role, startAt + offset)).toBe(expected);
});

test.each(['cancelled_client', 'cancelled_provider', 'no_show'])('nothing can be done once %s', (status) => {
    for (const action of ['move', 'cancel', 'join', 'propose', 'end', 'markNoShow', 'rate']) {
        for (const role of ['client', 'provider']) {
            expect(obstacleTo(action, { ...scheduled, status }, role, startAt)).toMatch(
                /^(appointment_closed|forbidden)$/,
            );
        }
    }
});

test('exactly 24 hours before the start is free, and a millisecond later is late', () => {
    expect(cancelTerms(scheduled, 'client', startAt - DAY)).toEqual({ isLate: false, refundCents: 2500 });
    expect(cancelTerms(scheduled, 'client', startAt - DAY + 1)).toEqual({ isLate: true, refundCents: 0 });
    expect(cancelTerms(scheduled, 'provider', startAt)).toEqual({ isLate: false, refundCents: 2500 });
    expect(moveTerms(scheduled, startAt - DAY)).toEqual({ isLate: false, chargeCents: 0 });
    expect(moveTerms(scheduled, startAt - DAY + 1)).toEqual({ isLate: true, chargeCents: 2500 });
});
