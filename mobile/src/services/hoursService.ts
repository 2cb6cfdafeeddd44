import type { THoursEdit } from '@leeward/core/scheduling/hourEdits';
import type { TAvailability } from '@leeward/core/scheduling/schemas';

import { withLock } from '@/native/locks';
import { asApiError } from '@/services/apiError';
import { callApi, type ICallOptions } from '@/services/http/callApi';

export interface IHoursChange {
    before: TAvailability;
    after: TAvailability;
}

export function fetchHours(options?: ICallOptions): Promise<TAvailability> {
    return callApi('getAvailability', {}, options);
}

async function applyEdit(edit: THoursEdit): Promise<IHoursChange> {
    const before = await fetchHours();
    return { before, after: await callApi('setAvailability', { body: { ...edit(before), version: before.version } }) };
}

/**
 * Hours are saved whole. Edits take turns and each starts from the server's copy, so that none undoes another. If
 * another device saves in between, the edit is made once more, on top of that.
 */
export function editHours(edit: THoursEdit): Promise<IHoursChange> {
    return withLock('hours', () =>
        applyEdit(edit).catch((error: unknown) => {
            if (asApiError(error).code !== 'hours_changed') throw error;
            return applyEdit(edit);
        }),
    );
}
