import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as crisisWording from '@/services/messages/crisisWording';
import { useLockStore } from '@/stores/lockStore';

import { ThreadScreen } from './ThreadScreen';
import { aClient, aProvider, fakeApi, noReply, refusal, renderSignedIn } from '../../../../test/app/renderSignedIn';

const id = '00000000-0000-4000-8000-0000000000c1';
const fromMaya = {
    id: '00000000-0000-4000-8000-0000000000d1',
    threadId: id,
    sequence: 1,
    senderId: aProvider().id,
    author: 'provider',
    providerName: 'Maya Okafor',
    text: 'How was the week?',
    actions: [],
    sentAt: '2027-01-07T14:00:00Z',
    readAt: null,
};

async function openThread({ user = aClient(), ...handlers } = {}) {
    const thread = { id, clientId: user.id, kind: 'provider', client: user, isOpen: !user.bookingBlock };
    const api = fakeApi({
        listThreads: () => ({ items: [thread], nextCursor: null }),
        listMessages: () => ({ items: [fromMaya], nextCursor: null }),
        getNextHours: () => ({ hours: null }),
        getClinic: () => ({ name: 'Harbor Light', phone: '+12125550100' }),
        markThreadRead: () => undefined,
        ...handlers,
    });
    await renderSignedIn(ThreadScreen, { user, params: { id } });
    await screen.findByText('How was the week?');
    return api;
}

test('nothing is marked as read under the app lock', async () => {
    useLockStore.setState({ isLocked: true });
    const api = await openThread();
    await screen.findByText(/Maya is away/);
    expect(api.calls('markThreadRead')).toEqual([]);

    act(() => useLockStore.setState({ isLocked: false }));
    await waitFor(() => expect(api.calls('markThreadRead')).toMatchObject([{ body: { sequence: 1 } }]));
});

test('a refused message stays with its reason and the crisis line, and is retried as the same message', async () => {
    const api = await openThread({ sendMessage: () => refusal('too_many_requests', 'Please wait a minute.') });

    fireEvent.changeText(screen.getByLabelText('Write a message'), ' Hard. ');
    fireEvent.press(screen.getByRole('button', { name: 'Send' }));
    await screen.findByText('Not sent. Please wait a minute.');
    expect(screen.getByText(/call or text 988/)).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    await waitFor(() => expect(api.calls('sendMessage')).toHaveLength(2));
    const [first, second] = api.calls('sendMessage');
    expect(first.body).toMatchObject({ text: 'Hard.', id: expect.any(String) });
    expect(second.body).toEqual(first.body);
    await screen.findByText('Not sent. Please wait a minute.');
});

function send(text) {
    fireEvent.changeText(screen.getByLabelText('Write a message'), text);
    fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test.each([
    ['gets no reply', noReply, /assume that no one has been alerted/],
    ['is refused', () => refusal('too_many_requests'), /wasn’t sent, so no one has been alerted/],
    ['is flagged', (body) => ({ ...fromMaya, ...body, sequence: 2, isFlagged: true }), /sent, with an alert/],
    ['is not flagged', (body) => ({ ...fromMaya, ...body, sequence: 2 }), /sent, but no one has been alerted/],
])('crisis wording shows the lines before any reply, then who knows when it %s', async (_, reply, notice) => {
    let answer;
    const answered = new Promise((resolve) => (answer = resolve));
    await openThread({ sendMessage: ({ body }) => answered.then(() => reply(body)) });

    send('i wanna kill myslef');
    await screen.findByText(/no one has been alerted yet/);
    expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();

    answer();
    expect(await screen.findByText(notice)).toBeOnTheScreen();
});

test.each([
    ['a client’s figure of speech', aClient(), 'This commute is killing me'],
    ['a provider’s question', aProvider(), 'Any thoughts of suicide this week?'],
])('%s that fails to send opens no crisis lines', async (_, user, text) => {
    await openThread({ user, sendMessage: noReply });

    send(text);
    await screen.findByText('Not sent.');
    expect(screen.queryByRole('button', { name: 'Call 988' })).toBeNull();
});

test('a message reaches the server even if the phone cannot check its wording', async () => {
    jest.spyOn(crisisWording, 'statesCrisis').mockRejectedValueOnce(new RangeError('Regex too deep'));
    await openThread({ sendMessage: ({ body }) => ({ ...fromMaya, ...body, sequence: 2, isFlagged: true }) });

    send('I want to die');
    expect(await screen.findByText(/sent, with an alert/)).toBeOnTheScreen();
});

test('after discharge it names who wrote, and offers the clinic in place of the composer', async () => {
    await openThread({ user: aClient({ provider: null, bookingBlock: 'discharged' }) });

    expect(screen.getByText(/^Maya Okafor · 9:00/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /555-0100/ })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Write a message')).toBeNull();
});
