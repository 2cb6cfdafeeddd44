import { expect, test } from 'vitest';

import { hasCrisisWording } from './crisis';
import examples from './examples/topics.json';
import { topicOf } from './topicOf';
import { TOPICS } from './topics';

test.each(TOPICS)('the examples of %s are recognised, and raise no flag', (topic) => {
    expect(examples[topic].filter((line) => topicOf(line) !== topic)).toEqual([]);
    expect(examples[topic].filter(hasCrisisWording)).toEqual([]);
});

test('what is off topic or empty has no topic', () => {
    expect([...examples.none, '', ' ?! '].filter(topicOf)).toEqual([]);
});

test('manners give way to a question', () => {
    expect(topicOf('Hi, thanks! When is my next appointment?')).toBe('next_appointment');
});
