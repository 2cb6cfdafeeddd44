import { create } from 'zustand';

interface ILockState {
    /** The lock is in use, and with it the cover in the app switcher. */
    isArmed: boolean;
    isLocked: boolean;
    /** How many calls are under way. The app never locks during one. */
    holds: number;
}

export const useLockStore = create<ILockState>(() => ({ isArmed: false, isLocked: false, holds: 0 }));
