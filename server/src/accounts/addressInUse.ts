import { violates } from '@/platform/database/queries';
import { Refusal } from '@/platform/refusal';

export function refuseAddressInUse(error: unknown): never {
    throw violates('unique', error) ? new Refusal('address_in_use') : error;
}
