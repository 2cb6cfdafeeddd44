import { create } from 'zustand';

export interface IToast {
    kind: 'success' | 'error' | 'info';
    text: string;
}

/** One toast at a time: a new one takes the place of the last. */
export const useToastStore = create<{ shown: IToast | null }>(() => ({ shown: null }));

const show =
    (kind: IToast['kind']) =>
    (text: string): void =>
        useToastStore.setState({ shown: { kind, text } });

export const toast = {
    success: show('success'),
    error: show('error'),
    info: show('info'),
    dismiss: (): void => useToastStore.setState({ shown: null }),
};
