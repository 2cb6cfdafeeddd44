import { create } from 'zustand';

interface ILockState {
    isLocked: boolean;
    /** How many calls are under way. The app never locks during one. */
    holds: number;
}

export const useLockStore = create<ILockState>(() => ({ isLocked: false, holds: 0 }));
