import stringWidth from 'string-width';
import textTable from 'text-table';

import { printable } from './output';

/** By their headings. */
export type TColumns<TItem> = Record<string, (item: TItem) => string>;

export function inColumns(rows: string[][]): string[] {
    const cells = rows.map((row) => row.map(printable));
    return rows.length > 0 ? textTable(cells, { stringLength: stringWidth }).split('\n') : [];
}

export function table<TItem>(items: TItem[], columns: TColumns<TItem>, ifEmpty = 'There are none.'): string[] {
    if (items.length === 0) return [ifEmpty];
    return inColumns([Object.keys(columns), ...items.map((item) => Object.values(columns).map((cell) => cell(item)))]);
}
