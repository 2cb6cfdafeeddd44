/**
 * Push with no events from the server, chosen by LEEWARD_PUSH_PORT=dev/app/push. Beside the true reminders it fires the
 * next one a few seconds from now, so that its look and its tap can be tried without waiting for an appointment.
 */

import { SECOND } from '@leeward/core/time/units';
import { Platform } from 'react-native';

import type { IPushService } from '@/ports/push';

import { tray } from '../../mobile/adapters/push/tray';

const REHEARSAL_DELAY = 10 * SECOND;

export const push: IPushService = {
    ...tray,
    register: () => Promise.resolve({ token: 'local', platform: Platform.OS }),
    onMessage: () => () => undefined,
    schedule(reminders) {
        const rehearsal = reminders.slice(0, 1).map((next) => ({ ...next, at: Date.now() + REHEARSAL_DELAY }));
        return tray.schedule([...rehearsal, ...reminders]);
    },
};
