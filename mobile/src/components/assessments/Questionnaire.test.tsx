import { DAY } from '@leeward/core/time/units';
import { act, screen, userEvent } from '@testing-library/react-native';

import { useSafetyNet } from '@/hooks/assessments/safetyNet';
import { beginSitting } from '@/services/assessments/sittings';
import { Vault } from '@/services/storage/vault';
import { survivingVault } from '@/services/storage/vaults';
import { setOffline } from '@/stores/connectionStore';
import { closeCrisisSheet } from '@/stores/crisisStore';

import { Questionnaire } from './Questionnaire';
import { Trends } from './Trends';
import { aClient, fakeApi, renderSignedIn } from '../../../../test/app/renderSignedIn';

function Mood() {
    useSafetyNet();
    return <Questionnaire instrument="PHQ9" onDone={jest.fn()} onClose={jest.fn()} />;
}

function resumeAtItemNine(age = 0) {
    const sitting = { ...beginSitting(), startedAt: Date.now() - age, answers: Array(8).fill(0), item: 8 };
    jest.spyOn(Vault.prototype, 'get').mockImplementation(async (key) =>
        key === 'sitting/PHQ9' ? sitting : undefined,
    );
}

const choose = async (name) => userEvent.press(await screen.findByRole('radio', { name }));

afterEach(() => {
    for (const method of ['get', 'set']) Vault.prototype[method].mockRestore?.();
    act(closeCrisisSheet);
});

test('the open sheet changes from not sent to sent when the connection returns', async () => {
    const api = fakeApi({ reportCrisisAnswer: () => undefined });
    resumeAtItemNine();
    await renderSignedIn(Mood, { isOffline: true });

    await choose('Several days');
    expect(screen.getByText(/has not been sent .* No one watches/)).toBeOnTheScreen();
    expect(api.calls('reportCrisisAnswer')).toEqual([]);

    act(() => setOffline(false));
    expect(await screen.findByText(/was sent .* No one watches/)).toBeOnTheScreen();
    expect(api.calls('reportCrisisAnswer')).toMatchObject([{ body: { answer: 1 } }]);
    expect(await survivingVault().keys('answer/')).toEqual([]);
});

test('a full disk stops neither the crisis lines nor the flag', async () => {
    const api = fakeApi({ reportCrisisAnswer: () => undefined });
    resumeAtItemNine();
    await renderSignedIn(Mood);
    jest.spyOn(Vault.prototype, 'set').mockRejectedValue(new Error('Disk full'));

    await choose('Nearly every day');

    expect(await screen.findByText(/was sent .* No one watches/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
    expect(api.calls('reportCrisisAnswer')).toMatchObject([{ body: { answer: 3 } }]);
});

test('answers from over a week ago are not resumed', async () => {
    resumeAtItemNine(8 * DAY);
    await renderSignedIn(Mood);
    expect(await screen.findByText('Question 1 of 9')).toBeOnTheScreen();
});

test('the questions are in the language on screen, whatever another phone has reported', async () => {
    await renderSignedIn(Mood, { user: aClient({ language: 'es', isLanguageChosen: false }) });
    expect(await screen.findByRole('radio', { name: 'Several days' })).toBeOnTheScreen();
});

test('a screen reader hears every point of a trend', async () => {
    const results = [
        { id: 'b', instrument: 'GAD7', score: 9, band: 'mild', takenAt: '2027-01-07T14:00:00Z' },
        { id: 'a', instrument: 'GAD7', score: 13, band: 'moderate', takenAt: '2026-12-10T14:00:00Z' },
    ];
    await renderSignedIn(() => <Trends results={results} />);

    expect(screen.getByLabelText('Anxiety scores over time. Dec 10: 13, Moderate. Jan 7: 9, Mild.')).toBeOnTheScreen();
    expect(screen.getByText(/4 points lower than on Dec 10\sMore than the usual/)).toBeOnTheScreen();
});
