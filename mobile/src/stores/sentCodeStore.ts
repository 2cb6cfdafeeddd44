import type { TAddress } from '@leeward/core/auth/schemas';
import { create } from 'zustand';

interface ISentCode {
    address: TAddress | null;
    sentAt: number;
}

/** Where the last sign-in code went. As a route parameter, the address would enter the browser's history. */
export const useSentCodeStore = create<ISentCode>(() => ({ address: null, sentAt: 0 }));
