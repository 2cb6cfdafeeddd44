import type { TUser } from '@leeward/core/accounts/schemas';
import type { TTokens } from '@leeward/core/auth/schemas';
import { replaceEqualDeep } from '@tanstack/react-query';

import { i18n, languageOf } from '@/i18n';
import { markActive } from '@/native/activity';
import { restartOtherTabs } from '@/native/otherTabs';
import { closeVaults, userVault, wipeVault } from '@/services/storage/vaults';
import { type TEndReason, useSessionStore } from '@/stores/sessionStore';

import {
    eraseCredentials,
    heldCredentials,
    holdCredentials,
    newCredentials,
    storeCredentials,
    storedCredentials,
} from './credentials';

const PROFILE_KEY = 'profile';

function show(user: TUser): void {
    const language = languageOf(user);
    if (i18n.language !== language) void i18n.changeLanguage(language);
    useSessionStore.setState({ user, endReason: null });
}

export async function beginSession(user: TUser, tokens: TTokens): Promise<void> {
    await Promise.all([storeCredentials(newCredentials(user.id, tokens)), userVault(user.id).set(PROFILE_KEY, user)]);
    markActive();
    show(user);
}

/** Picks up the last sign-in from storage alone, so that it works offline. */
export async function restoreSession(): Promise<void> {
    const credentials = await storedCredentials();
    if (!credentials) return;

    const user = await userVault(credentials.userId).get<TUser>(PROFILE_KEY);
    if (user) {
        holdCredentials(credentials);
        show(user);
    } else {
        // The iOS keychain outlives the app. Whoever installs it again signs in again.
        await eraseCredentials(credentials.userId);
    }
}

/** Takes in the server's latest word on the signed-in user. */
export async function updateSessionUser(latest: TUser): Promise<void> {
    const { user } = useSessionStore.getState();
    if (user?.id !== latest.id || replaceEqualDeep(user, latest) === user) return;
    show(latest);
    await userVault().set(PROFILE_KEY, latest);
}

export async function endSession(reason: TEndReason): Promise<void> {
    const userId = heldCredentials()?.userId;
    if (!userId) return;

    holdCredentials(null);
    try {
        await Promise.all([
            eraseCredentials(userId),
            wipeVault('user', userId),
            ...(reason === 'expired' || reason === 'idle' ? [] : [wipeVault('surviving', userId)]),
        ]);
    } finally {
        useSessionStore.setState({ user: null, endReason: reason });
        closeVaults();
        restartOtherTabs();
    }
}
