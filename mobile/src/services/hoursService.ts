import type { THoursEdit } from '@leeward/core/scheduling/hourEdits';
import type { TAvailability } from '@leeward/core/scheduling/schemas';

import { withLock } from '@/native/locks';
import { callApi, type ICallOptions } from '@/services/http/callApi';

export interface IHoursChange {
    before: TAvailability;
    after: TAvailability;
}

export function fetchHours(options?: ICallOptions): Promise<TAvailability> {
    return callApi('getAvailability', {}, options);
}

/** Hours are saved whole. Edits take turns and each starts from the server's copy, so that none undoes another. */
export function editHours(edit: THoursEdit): Promise<IHoursChange> {
    return withLock('hours', async () => {
        const before = await fetchHours();
        return { before, after: await callApi('setAvailability', { body: edit(before) }) };
    });
}
