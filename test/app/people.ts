import type { TUser } from '@leeward/core/accounts/schemas';

import { beginSession, endSession } from '@/services/session/session';
import { setOffline } from '@/stores/connectionStore';

const MAYA = { id: '00000000-0000-4000-8000-00000000000b', displayName: 'Maya Okafor' };

export function aProvider(changes: Partial<TUser> = {}): TUser {
    return {
        ...MAYA,
        role: 'provider',
        email: 'maya@example.com',
        phone: null,
        timeZone: 'America/New_York',
        language: 'en',
        isLanguageChosen: true,
        notifications: { reminders: true, messages: true, questionnaires: true },
        createdAt: '2026-11-02T15:00:00.000Z',
        isConsentOutdated: false,
        intakeStatus: null,
        provider: null,
        bookingBlock: null,
        ...changes,
    };
}

export function aClient(changes: Partial<TUser> = {}): TUser {
    return {
        ...aProvider(),
        id: '00000000-0000-4000-8000-00000000000a',
        displayName: 'Sam Rivera',
        role: 'client',
        email: 'sam@example.com',
        intakeStatus: 'complete',
        provider: { ...MAYA, credentials: 'LCSW', bio: '' },
        ...changes,
    };
}

/** Logs out whoever was there, and signs the user in with the tokens `access-1` and `refresh-1`. */
export async function signInAs(user: TUser): Promise<void> {
    await endSession('loggedOut');
    setOffline(false);
    await beginSession(user, { accessToken: 'access-1', refreshToken: 'refresh-1' });
}
