import { expect, test } from 'vitest';

import { createJudge } from './quality';

const READINGS = {
    '.': {},
    L: { lost: 20 },
    O: { outgoingLoss: 0.2 },
    S: { roundTripSeconds: 1.5 },
};

function verdictsOn(story) {
    const judge = createJudge();
    const totals = { received: 0, lost: 0 };
    return story.replace(/./g, (sign) => {
        const { lost = 0, outgoingLoss = 0, roundTripSeconds = 0.05 } = READINGS[sign];
        totals.received += 100 - lost;
        totals.lost += lost;
        return judge({ ...totals, outgoingLoss, roundTripSeconds }) ? 'W' : '.';
    });
}

test.for([
    ['hiccups are not a weak link', '.L.LL..S.O', '..........'],
    ['lasting loss is', '..LLLL', '....WW'],
    ['so is loss on the way out', 'OOO', '..W'],
    ['so is a long delay', 'SSS', '..W'],
    ['it stays weak until it has been good for a while', 'LLL..L......', '..WWWWWWWW..'],
])('%s', ([, story, verdicts]) => {
    expect(verdictsOn(story)).toBe(verdicts);
});
