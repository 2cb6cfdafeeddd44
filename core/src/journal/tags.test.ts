import { expect, test } from 'vitest';

import { withTags } from './tags';

test.each([
    [' #Sleep,  hard   day ', ['sueño', 'sleep', 'hard day']],
    ['#work #Work', ['sueño', 'work']],
    ['SUENO', ['sueño']],
    [' , # ', ['sueño']],
])('%j gives %j', (typed, expected) => {
    expect(withTags(['sueño'], typed)).toEqual(expected);
});
