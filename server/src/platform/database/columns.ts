import { toIso } from '@leeward/core/time/units';
import { customType } from 'drizzle-orm/pg-core';

/** A timestamptz in the database, and the integer that the rules take in the code. */
export const instant = customType<{ data: number; driverData: string }>({
    dataType: () => 'timestamp with time zone',
    toDriver: (value) => toIso(value),
    fromDriver: (value) => Date.parse(value),
});

/** A digest, or something sealed by a cipher. */
export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });
