import { AppState } from 'react-native';

/** iOS calls an app `inactive` under a system prompt, where it is still in view. */
export function isAppVisible(): boolean {
    return AppState.currentState !== 'background';
}

export function onVisibilityChange(listener: () => void): () => void {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
}
