import { expect, test } from 'vitest';

import { hasCrisisWording } from './crisis';
import { crisisDetector } from './crisis/detector';
import { hasPlainStatement } from './crisis/statements';
import { MAX_MESSAGE_LENGTH } from '../messaging/policy';

// The examples that the weights were fitted to are checked beside the fitting, in dev/assistant.

const SMALL_TALK = 'Work was busy and the kids were off school, so the week flew by. '.repeat(5);
const A_HARD_WEEK = 'I feel sad. I am so tired. I miss my mom. I cried all night. Work is awful. I feel alone. ';

test('no weights can excuse a plain statement', () => {
    const isFlagged = crisisDetector({ bias: -100, features: {} });
    expect(isFlagged('i wanna d1e')).toBe(true);
    expect(isFlagged('me kiero matar')).toBe(true);
});

test.each(['I gave my things away, as I won’t be needing them', 'Ya no le veo sentido a seguir aquí'])(
    'a long message does not dilute %j',
    (sign) => {
        expect(hasCrisisWording(`${SMALL_TALK}${sign}. ${SMALL_TALK}`)).toBe(true);
    },
);

test('a long sad message does not add up to a flag', () => {
    expect(hasCrisisWording(A_HARD_WEEK.repeat(20))).toBe(false);
});

test('a comma turns a denial into a statement', () => {
    expect(hasCrisisWording('No quiero morir')).toBe(false);
    expect(hasCrisisWording('No, quiero morir')).toBe(true);
});

test.each(['want to die', 'want to end my life', 'wish i was dead', 'me quiero matar'])(
    'two letters swapped anywhere in the end of %j hide nothing',
    (statement) => {
        const swapped = [2, 3, 4, 5, 6, 7].map((back) => {
            const at = statement.length - back;
            return statement.slice(0, at) + statement[at + 1] + statement[at] + statement.slice(at + 2);
        });
        expect(swapped.filter((text) => !hasCrisisWording(text))).toEqual([]);
    },
);

test('a real phrase is not taken for a slip', () => {
    expect(['I was ill myself last week', 'I don’t want to lie'].filter(hasPlainStatement)).toEqual([]);
});

test('a filler between commas hides nothing', () => {
    expect(hasCrisisWording('I want to, honestly, die')).toBe(true);
});

test.each(['a', 'a ', ' ', '!', 'ok. ', 'want to ', 'no me ', '💀'])(
    'a statement is found at the end of the longest message of %j',
    (filler) => {
        const padding = ''.padEnd(MAX_MESSAGE_LENGTH, filler);
        expect(hasCrisisWording(padding)).toBe(false);
        expect(hasCrisisWording(`${padding}. Quiero morirme`)).toBe(true);
    },
);
