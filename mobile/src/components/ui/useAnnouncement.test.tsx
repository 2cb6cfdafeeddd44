import { useNavigation } from '@react-navigation/native';
import { act } from '@testing-library/react-native';
import { memo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { Note } from './Note';
import { OverlaysWaitContext } from './Overlay';
import { renderScreen } from '../../../../test/app/renderScreen';

test.each([
    ['a plain', Note],
    ['a memoised', memo(Note)],
])('%s part speaks only on the top screen, and never beneath the lock', (_, Part) => {
    const useScene = create(() => ({ failure: 'First', isLocked: false }));
    let navigation;
    function Subject() {
        const { failure, isLocked } = useScene();
        navigation = useNavigation();
        return (
            <OverlaysWaitContext value={isLocked}>
                <Part tone="danger">{failure}</Part>
            </OverlaysWaitContext>
        );
    }
    renderScreen(<Subject />);
    act(() => navigation.push('Subject'));
    AccessibilityInfo.announceForAccessibility.mockClear();

    act(() => useScene.setState({ failure: 'Second' }));
    act(() => useScene.setState({ failure: 'Third', isLocked: true }));
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Second']]);
});
