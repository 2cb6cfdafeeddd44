import { expect, test } from 'vitest';

import { introspect } from './introspect';

const { infoPlist, manifest } = await introspect();

test('neither phone lets the app read the calendar', () => {
    const entries = manifest['uses-permission'].filter(({ $ }) => $['android:name'].endsWith('_CALENDAR'));
    expect(entries.map(({ $ }) => $['tools:node'])).toEqual(['remove', 'remove']);
    expect(Object.keys(infoPlist).filter((key) => /CalendarsFullAccess|Reminders/.test(key))).toEqual([]);
});
