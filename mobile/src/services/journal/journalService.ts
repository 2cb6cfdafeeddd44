import { randomUUID } from 'expo-crypto';

import { callApi } from '@/services/http/callApi';
import type { Vault } from '@/services/storage/vault';
import { survivingVault, userVault } from '@/services/storage/vaults';
import { serverNow } from '@/stores/clockStore';

import { Drafts } from './Drafts';
import { type IJournalServer, Journal } from './Journal';

export interface IOpenJournal {
    journal: Journal;
    drafts: Drafts;
}

/** A sync that outlives its sign-in must stop, or it would send one person's entries with the next one's token. */
function serverFor(cache: Vault): IJournalServer {
    const call: typeof callApi = async (...request) => {
        if (userVault() !== cache) throw new Error('This sign-in has ended.');
        return callApi(...request);
    };
    return {
        save: (body) => call('saveJournalEntry', { body }),
        remove: (id, basedOn) => call('deleteJournalEntry', { params: { id }, query: { basedOn } }),
        changesAfter: (after) => call('listJournalChanges', { query: { after } }),
    };
}

/** A vault lasts for one sign-in, so its journal leaves memory with it. */
const opened = new WeakMap<Vault, IOpenJournal>();

export function openJournal(): IOpenJournal {
    const cache = userVault();
    const safe = survivingVault();
    const open = opened.get(cache) ?? {
        journal: new Journal({ server: serverFor(cache), cache, safe, newId: randomUUID, now: serverNow }),
        drafts: new Drafts(safe),
    };
    opened.set(cache, open);
    return open;
}
