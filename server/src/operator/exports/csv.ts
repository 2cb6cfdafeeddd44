import { type TExportQuery } from '@leeward/core/operator/schemas';
import { type Options, stringify } from 'csv-stringify/sync';
import { and, type Column, gte, lt, type SQL } from 'drizzle-orm';
import { type Response } from 'express';

import { sendStream } from '@/platform/http/sendStream';

export const BATCH_SIZE = 1000;

interface ISheet<TRow> {
    fileName: string;
    columns: Record<string, (row: TRow) => string | number | null | undefined>;
    /** The next rows in the order of their sequence, and none at the end. */
    rowsAfter: (sequence: number) => Promise<TRow[]>;
}

/** Where lists are separated by semicolons, a spreadsheet starts a new cell after one, in spite of the quotes. */
const FORMULA_WITHIN = /(?<=[;\t\r\n][\s"]*)(?=[=+\-@])/g;

const AS_TEXT: Options = { escape_formulas: true, cast: { string: (text) => text.replace(FORMULA_WITHIN, "'") } };

async function* linesOf<TRow extends { sequence: number }>({
    columns,
    rowsAfter,
}: ISheet<TRow>): AsyncGenerator<string> {
    // Without the byte order mark, Excel garbles accents.
    yield stringify([Object.keys(columns)], { bom: true });
    const cells = Object.values(columns);
    for (let after: number | undefined = 0; after !== undefined;) {
        const rows = await rowsAfter(after);
        const records = rows.map((row) => cells.map((cell) => cell(row)));
        yield stringify(records, AS_TEXT);
        after = rows.at(-1)?.sequence;
    }
}

export function sendCsv<TRow extends { sequence: number }>(response: Response, sheet: ISheet<TRow>): Promise<void> {
    return sendStream(response.attachment(sheet.fileName), linesOf(sheet));
}

export function within({ from, before }: TExportQuery, instant: Column): SQL | undefined {
    return and(from ? gte(instant, Date.parse(from)) : undefined, before ? lt(instant, Date.parse(before)) : undefined);
}
