import { expect, test } from 'vitest';

import { topicOf } from './topicOf';

test.each(['', ' ?! ', 'my tomatoes are ripe'])('%j has no topic', (text) => {
    expect(topicOf(text)).toBeNull();
});

test('manners give way to a question', () => {
    expect(topicOf('Hi, thanks! When is my next appointment?')).toBe('next_appointment');
    expect(topicOf('Hola, buenos días. ¿Cuánto cuesta la sesión? Gracias')).toBe('price');
});
