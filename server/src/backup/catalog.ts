/** Asks the database what it holds, so that no list of tables has to be kept up to date. */

import { sql, type SQL } from 'drizzle-orm';

import { type TDb } from '@/platform/database/database';
import { selectRows } from '@/platform/database/queries';

export interface ITable {
    name: string;
    /** With its schema, quoted by the database. It names the table's row type too. */
    identifier: SQL;
    /** Those that an insert can fill. */
    columns: SQL;
}

export async function listTables(db: TDb): Promise<ITable[]> {
    const tables = await selectRows<Record<keyof ITable, string>>(
        db,
        sql`select relname as name,
                format('%I.%I', current_schema(), relname) as identifier,
                string_agg(quote_ident(attname), ', ') as columns
            from pg_class
            join pg_namespace on pg_namespace.oid = relnamespace
            join pg_attribute on attrelid = pg_class.oid
            where nspname = current_schema() and relkind = 'r' and attnum > 0 and not attisdropped and attgenerated = ''
            group by relname
            order by relname`,
    );
    return tables.map(({ name, identifier, columns }) => ({
        name,
        identifier: sql.raw(identifier),
        columns: sql.raw(columns),
    }));
}

export function listSequences(db: TDb): Promise<{ name: string; value: string }[]> {
    return selectRows(
        db,
        sql`select quote_ident(sequencename) as name, last_value::text as value
            from pg_sequences
            where schemaname = current_schema() and last_value is not null`,
    );
}

/** The statements that take each foreign key off, and put it back. */
export function listForeignKeys(db: TDb): Promise<{ drop: string; add: string }[]> {
    return selectRows(
        db,
        sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
                format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(pg_constraint.oid)) as add
            from pg_constraint
            join pg_namespace on pg_namespace.oid = connamespace
            where nspname = current_schema() and contype = 'f'`,
    );
}
