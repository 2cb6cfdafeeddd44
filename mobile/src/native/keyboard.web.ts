/** A browser makes room for its keyboard by itself, and tells the page nothing of it. */

export { Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from 'react-native';

export function useKeyboardState<TValue>(select: (state: { isVisible: boolean; height: number }) => TValue): TValue {
    return select({ isVisible: false, height: 0 });
}
