import type { IStepValues } from '@leeward/core/intake/schemas';

import { survivingVault } from './storage/vaults';

/** What only this phone knows of the intake. */
export interface IIntakeDraft {
    /** The step that was on screen, when that is behind the furthest one. */
    revisiting?: number;
    /** Typed, and not yet saved. */
    forms?: Partial<IStepValues>;
    /** The matching screen was shown, and the provider has not been introduced since. */
    isAwaitingProvider?: boolean;
}

const KEY = 'intake';

export async function readIntakeDraft(): Promise<IIntakeDraft> {
    return (await survivingVault().get<IIntakeDraft>(KEY)) ?? {};
}

export function writeIntakeDraft(draft: IIntakeDraft): Promise<void> {
    return survivingVault().set(KEY, draft);
}
