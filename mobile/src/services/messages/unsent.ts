/** Words that exist only on this phone: drafts, and messages that the server has not confirmed. */
import type { TNewMessage } from '@leeward/core/messaging/schemas';

import { survivingVault } from '@/services/storage/vaults';

export interface IUnsentMessage {
    /** Every try has the same id, so the server keeps one message. */
    body: TNewMessage & { id: string; text: string };
    writtenAt: number;
}

const DRAFT = 'message-draft/';
const UNSENT = 'message-unsent/';

export async function readDraft(threadId: string): Promise<string> {
    return (await survivingVault().get<string>(DRAFT + threadId)) ?? '';
}

export function keepDraft(threadId: string, text: string): Promise<void> {
    return text ? survivingVault().set(DRAFT + threadId, text) : survivingVault().remove(DRAFT + threadId);
}

/** Oldest first. */
export async function readUnsent(): Promise<IUnsentMessage[]> {
    const vault = survivingVault();
    const kept = await vault.getMany<IUnsentMessage>(await vault.keys(UNSENT));
    return kept.filter((each) => each !== undefined).sort((a, b) => a.writtenAt - b.writtenAt);
}

export function keepUnsent(message: IUnsentMessage): Promise<void> {
    return survivingVault().set(UNSENT + message.body.id, message);
}

export async function forgetUnsent(id: string): Promise<void> {
    await survivingVault().remove(UNSENT + id);
}
