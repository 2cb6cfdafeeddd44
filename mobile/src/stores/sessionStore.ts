import type { TUser } from '@leeward/core/accounts/schemas';
import { create } from 'zustand';

export type TEndReason = 'loggedOut' | 'idle' | 'expired' | 'deleted';

interface ISessionState {
    user: TUser | null;
    /** Why the last sign-in ended, so that Welcome can say. */
    endReason: TEndReason | null;
}

export const useSessionStore = create<ISessionState>(() => ({ user: null, endReason: null }));

export function signedInUser(): TUser {
    const { user } = useSessionStore.getState();
    if (!user) throw new Error('Nobody is signed in.');
    return user;
}
