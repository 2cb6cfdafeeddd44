import { ACCESS_TOKEN_LIFETIME } from '@leeward/core/auth/policy';
import type { TTokens } from '@leeward/core/auth/schemas';

import { deleteSecret, readSecret, writeSecret } from '@/native/secrets';

const SECRET_NAME = 'credentials';

export interface ICredentials extends TTokens {
    userId: string;
    /** By the phone's own clock, so only a hint: the server's 401 has the last word. */
    expiresAt?: number;
}

export function newCredentials(userId: string, tokens: TTokens): ICredentials {
    return { ...tokens, userId, expiresAt: Date.now() + ACCESS_TOKEN_LIFETIME };
}

export function hasExpired({ expiresAt = Infinity }: ICredentials): boolean {
    return Date.now() >= expiresAt;
}

let held: ICredentials | null = null;

/** What this running app signs its calls with. Another browser tab may have stored newer ones. */
export function heldCredentials(): ICredentials | null {
    return held;
}

export function holdCredentials(credentials: ICredentials | null): void {
    held = credentials;
}

export async function storedCredentials(): Promise<ICredentials | null> {
    const text = await readSecret(SECRET_NAME);
    return text === null ? null : (JSON.parse(text) as ICredentials);
}

export function storeCredentials(credentials: ICredentials): Promise<void> {
    held = credentials;
    return writeSecret(SECRET_NAME, JSON.stringify(credentials));
}

/** Spares those of someone else, who has signed in from another tab since. */
export async function eraseCredentials(userId: string): Promise<void> {
    if ((await storedCredentials())?.userId === userId) await deleteSecret(SECRET_NAME);
}
