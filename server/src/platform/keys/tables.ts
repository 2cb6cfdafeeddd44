import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { bytes } from '@/platform/database/columns';

/** The server's own secrets, wrapped by the master key. */
export const serverKeys = pgTable('server_keys', { name: text().primaryKey(), wrapped: bytes().notNull() });

/** Wrapped by the master key. Setting one to null destroys everything that it sealed. */
export const clientKeys = pgTable('client_keys', { clientId: uuid().primaryKey(), personal: bytes(), record: bytes() });
