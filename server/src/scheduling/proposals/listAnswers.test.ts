import { ANSWER_SHOWN_FOR } from '@leeward/core/scheduling/policy';
import { toIso } from '@leeward/core/time/units';
import { openClinic } from '@leeward/test/support/clinic';
import { book, bookedPractice, feb } from '@leeward/test/support/scheduling';
import { expect, test } from 'vitest';

const clinic = await openClinic();

const propose = (provider, params, proposedStartAt) => provider.proposeTime({ params, body: { proposedStartAt } });
const answersOf = async (provider) => (await provider.listProposalAnswers()).items;

test('answers are listed newest first, with their notes, to that provider alone and for a few days', async () => {
    const { provider, client, appointment: first } = await bookedPractice(clinic);
    const second = await book(client, feb(15));
    const clientNote = 'I work on Tuesdays.';

    await client.declineProposal({ params: await propose(provider, first, feb(9)), body: { clientNote } });
    await client.acceptProposal({ params: await propose(provider, second, feb(16)), body: {} });

    expect(await answersOf(provider)).toMatchObject([
        { appointmentId: second.id, outcome: 'accepted', startAt: feb(16), clientNote: null },
        { appointmentId: first.id, outcome: 'declined', startAt: feb(8), clientNote, client: first.client },
    ]);
    expect(await answersOf(await clinic.provider())).toEqual([]);

    await clinic.setClock(toIso(clinic.context.clock.now() + ANSWER_SHOWN_FOR));
    expect(await answersOf(provider)).toEqual([]);
});

test('a proposal that nobody answered is listed once it expires', async () => {
    const { provider, params } = await bookedPractice(clinic);
    const { expiresAt } = await propose(provider, params, feb(9));
    expect(await answersOf(provider)).toEqual([]);

    await clinic.setClock(expiresAt);

    expect(await answersOf(provider)).toMatchObject([{ outcome: 'expired', startAt: feb(8) }]);
});

test.for([
    ['a new proposal', ({ provider, params }) => propose(provider, params, feb(10))],
    ['a move', ({ client, params }) => client.moveAppointment({ params, body: { startAt: feb(10) } })],
    ['a cancellation', ({ client, params }) => client.cancelAppointment({ params, body: {} })],
])('%s takes an answer off the list', async ([, supersede]) => {
    const practice = await bookedPractice(clinic);
    const { provider, client, params } = practice;
    await client.declineProposal({ params: await propose(provider, params, feb(9)), body: {} });

    await supersede(practice);

    expect(await answersOf(provider)).toEqual([]);
});
