import { addCalendarDays, monthRange } from './calendarDates';
import { createFormat } from './format';

import { i18n } from './index';

const formatIn = (language, zone) => createFormat(language, zone, i18n.getFixedT(language));
const format = formatIn('en', 'America/New_York');
const TWO_PM = '2027-01-19T19:00:00Z';

it.each([
    ['time', [TWO_PM], '2:00\u00a0PM'],
    ['timeRange', [TWO_PM, 50], '2:00 – 2:50\u00a0PM'],
    ['timeRange', ['2027-01-19T16:30:00Z', 50], '11:30\u00a0AM – 12:20\u00a0PM'],
    ['timeRange', ['2027-03-14T06:30:00Z', 50], '1:30 – 3:20\u00a0AM'],
    ['clockTime', [1440], '12:00 AM'],
    ['dayAndTime', [TWO_PM], 'Tue, Jan 19 at 2:00\u00a0PM'],
    ['longDay', ['2027-01-19'], 'Tuesday, January 19'],
    ['dateOf', ['2027-01-01T04:59:59Z'], '2026-12-31'],
    ['hourOf', ['2027-01-19T05:10:00Z'], 0],
    ['relativeDay', ['2027-01-20T04:59:00Z', TWO_PM], 'Today'],
    ['relativeDay', ['2027-01-20T05:00:00Z', TWO_PM], 'Tomorrow'],
    ['relativeDay', ['2027-01-18', TWO_PM], 'Yesterday'],
    ['relativeDay', ['2027-01-17', TWO_PM], 'Sun, Jan 17'],
    ['weekdayName', [0], 'Sunday'],
    ['monthTitle', ['2027-02-01'], 'February 2027'],
    ['zoneName', [TWO_PM], 'Eastern Time (EST)'],
    ['zoneName', ['2027-03-14'], 'Eastern Time (EDT)'],
    ['zoneName', [TWO_PM, 'America/Los_Angeles'], 'Pacific Time (PST)'],
    ['zoneName', [TWO_PM, 'America/Not_Yet'], 'America/Not_Yet'],
    ['yearOf', ['2027-01-01T04:59:59Z'], 2026],
    ['daysFrom', ['2027-03-14T04:59:00Z', '2027-03-15T04:00:00Z'], 2],
    ['relativeDayAndTime', [TWO_PM, TWO_PM], 'Today, 2:00\u00a0PM'],
    ['money', [2500], '$25'],
    ['money', [2550], '$25.50'],
    ['exactMoney', [2500], '$25.00'],
    ['countdown', [1], '1\u00a0min'],
    ['countdown', [125 * 60_000], '2 h 5 min'],
    ['countdown', [72 * 3_600_000], '3 days'],
    ['timer', [23_100], '0:24'],
])('%s of %j is %j', (name, input, text) => {
    expect(format[name](...input)).toBe(text);
});

it('speaks Spanish', () => {
    const spanish = formatIn('es', 'America/New_York');
    expect(spanish.dayAndTime('2027-01-19T18:00:00Z')).toMatch(/^martes, 19 de enero a la 1:00/);
    expect(spanish.dayAndTime(TWO_PM)).toMatch(/ a las 2:00/);
    expect(spanish.monthTitle(TWO_PM)).toBe('Enero de 2027');
    expect(spanish.zoneName(TWO_PM)).toBe('hora oriental (EST)');
});

it('keeps a calendar date the same day in every zone', () => {
    for (const zone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
        expect(formatIn('en', zone).shortDay('2027-01-19')).toBe('Tue, Jan 19');
    }
    expect(addCalendarDays('2027-03-13', 2)).toBe('2027-03-15');
    expect(monthRange('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});
