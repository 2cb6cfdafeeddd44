/** There is no vendor: messages come over the app's own event stream, and the device itself shows them. */

import { isNewsKind } from '@leeward/core/notifications/news';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { IPushService } from '@/ports/push';
import { onLive } from '@/services/live/liveEvents';
import { userVault } from '@/services/storage/vaults';

import { tray } from './tray';

const TOKEN_KEY = 'pushToken';

export const push: IPushService = {
    ...tray,
    async register() {
        const vault = userVault();
        const token = (await vault.get<string>(TOKEN_KEY)) ?? randomUUID();
        await vault.set(TOKEN_KEY, token);
        return { token, platform: Platform.OS };
    },
    onMessage: (listener) =>
        onLive({
            onEvent({ topic, kind, id }) {
                if (topic === 'news' && isNewsKind(kind)) listener({ kind, id });
            },
        }),
};
