import { waitFor } from '@testing-library/react-native';

import { endSession } from '@/services/session/session';
import { overallDelivery, useAnswerDeliveryStore } from '@/stores/answerDeliveryStore';
import { setOffline } from '@/stores/connectionStore';

import { openCrisisOutbox, reportCrisisAnswer } from './crisisOutbox';
import { fakeApi, refusal } from '../../../../test/app/fakeApi';
import { aClient, signInAs } from '../../../../test/app/people';

const reaches = (delivery) =>
    waitFor(() => expect(overallDelivery(useAnswerDeliveryStore.getState())).toBe(delivery), { timeout: 20_000 });

test('an unsent answer waits for its owner, and never goes out under another sign-in', async () => {
    const api = fakeApi({ reportCrisisAnswer: () => undefined });
    const sent = () => api.calls('reportCrisisAnswer').map(({ body }) => body.sittingId);
    async function visit(user, during) {
        await signInAs(user);
        const close = openCrisisOutbox();
        await during();
        await endSession('expired');
        close();
    }

    await visit(aClient(), () => {
        setOffline(true);
        return reportCrisisAnswer({ sittingId: 'owner', answer: 1 });
    });
    await visit(aClient({ id: 'housemate' }), async () => {
        await reportCrisisAnswer({ sittingId: 'housemate', answer: 1 });
        await reaches('sent');
    });
    expect(sent()).toEqual(['housemate']);

    await visit(aClient(), () => reaches('sent'));
    expect(sent()).toEqual(['housemate', 'owner']);
});

test('a refusal is not the end of it', async () => {
    fakeApi({ reportCrisisAnswer: () => refusal('too_many_requests') });
    await signInAs(aClient());
    const close = openCrisisOutbox();
    await reportCrisisAnswer({ sittingId: 'owner', answer: 1 });
    await reaches('waiting');

    fakeApi({ reportCrisisAnswer: () => undefined });
    await reaches('sent');
    close();
});
