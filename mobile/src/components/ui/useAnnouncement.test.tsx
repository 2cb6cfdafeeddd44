import { useNavigation } from '@react-navigation/native';
import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { Note } from './Note';
import { OverlaysWaitContext } from './Overlay';
import { renderScreen } from '../../../../test/app/renderScreen';

test('only the screen on top speaks, and none beneath the lock', () => {
    const useScene = create(() => ({ failure: 'First', isLocked: false }));
    let navigation;
    function Subject() {
        const { failure, isLocked } = useScene();
        navigation = useNavigation();
        return (
            <OverlaysWaitContext value={isLocked}>
                <Note tone="danger">{failure}</Note>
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
