import { signedInUser } from '@/stores/sessionStore';

import { Vault } from './vault';

type TVaultKind = 'user' | 'surviving';

const opened = new Map<string, Vault>();

function vaultNamed(name: string): Vault {
    const vault = opened.get(name) ?? new Vault(name);
    opened.set(name, vault);
    return vault;
}

/** For what belongs to the phone, whoever is signed in. */
export function deviceVault(): Vault {
    return vaultNamed('device');
}

/** The signed-in user's, wiped however their sign-in ends. */
export function userVault(userId = signedInUser().id): Vault {
    return vaultNamed(`user.${userId}`);
}

/** For what exists nowhere else yet. It outlives a forced sign-out, and opens again only for the same user. */
export function survivingVault(): Vault {
    return vaultNamed(`surviving.${signedInUser().id}`);
}

/** The vault refuses late writes from then on, until `closeVaults`. */
export function wipeVault(kind: TVaultKind, userId: string): Promise<void> {
    return vaultNamed(`${kind}.${userId}`).destroy();
}

/** Lets go of every key that is held in memory. */
export function closeVaults(): void {
    opened.clear();
}
