import { create } from 'zustand';

interface ICrisisState {
    isOpen: boolean;
    /** Says whether the care team was told, when an answer or a message opened the sheet. */
    notice?: string;
}

export const useCrisisStore = create<ICrisisState>(() => ({ isOpen: false }));

export function openCrisisSheet(notice?: string): void {
    useCrisisStore.setState({ isOpen: true, notice });
}

export function setCrisisNotice(notice: string): void {
    useCrisisStore.setState({ notice });
}

export function closeCrisisSheet(): void {
    useCrisisStore.setState({ isOpen: false, notice: undefined });
}
