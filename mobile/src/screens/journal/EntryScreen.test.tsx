import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Drafts } from '@/services/journal/Drafts';
import { openJournal } from '@/services/journal/journalService';
import { survivingVault } from '@/services/storage/vaults';

import { EntryScreen } from './EntryScreen';
import { renderSignedIn } from '../../../../test/app/renderSignedIn';

it('keeps a draft on disk as it is typed, and reports a full disk without losing the text', async () => {
    await renderSignedIn(EntryScreen, { isOffline: true });
    fireEvent.changeText(await screen.findByLabelText('Entry'), 'The worst night');
    fireEvent.press(screen.getByRole('button', { name: 'Save entry' }));
    expect(await screen.findAllByText('Choose how you’re feeling.')).not.toHaveLength(0);

    const afterRestart = new Drafts(survivingVault());
    await waitFor(() =>
        expect(afterRestart.state.getState().drafts).toMatchObject([{ content: { body: 'The worst night' } }]),
    );

    AsyncStorage.multiSet.mockRejectedValue(new Error('database or disk is full'));
    fireEvent.press(screen.getByRole('radio', { name: 'Very low' }));
    fireEvent.press(screen.getByRole('button', { name: 'Save entry' }));

    expect(await screen.findByText('This device is out of storage')).toBeOnTheScreen();
    expect(screen.getByLabelText('Entry')).toHaveDisplayValue('The worst night');
    expect(openJournal().journal.state.getState().changes).toEqual([]);
});
