import { MINUTE, SECOND } from '@leeward/core/time/units';
import { openClinic } from '@leeward/test/support/clinic';
import { openEventStream } from '@leeward/test/support/events';
import { book, feb, practice } from '@leeward/test/support/scheduling';
import { afterEach, expect, test, vi } from 'vitest';

const clinic = await openClinic();

async function quietFor(person) {
    const stream = await openEventStream(person);
    return stream.quiet.finally(stream.close);
}

afterEach(() => vi.restoreAllMocks());

test('a stream opens by saying for how long nothing has changed for its user', async () => {
    const { provider, client } = await practice(clinic);
    const stranger = await clinic.client();
    const witness = await openEventStream(client);
    let now = Math.ceil(performance.now()) + MINUTE;
    vi.spyOn(performance, 'now').mockImplementation(() => now);

    await book(client, feb(8));
    await expect.poll(() => witness.events).toContainEqual(expect.objectContaining({ topic: 'appointments' }));
    witness.close();
    now += 3 * SECOND;
    expect(await Promise.all([client, provider, stranger].map(quietFor))).toEqual([3000, 3000, 10_000]);

    clinic.context.bus.interrupt();
    now += SECOND;
    expect(await quietFor(stranger)).toBe(1000);
});
