import { type TUser } from '@leeward/core/accounts/schemas';

import { type TTextValues } from '@/platform/catalogue';
import { type IContext } from '@/platform/context';

import { type TDownloadKey } from './text';

/** The client, and how things are worded for them. */
export interface IReader {
    user: TUser;
    say: (key: TDownloadKey, values?: TTextValues) => string;
    when: (instant: string) => string;
}

export type TFact = [label: string, value: string | null | undefined];

/** One item on the page. All of it is plain text; a fact with no value is left out. */
export interface IBlock {
    heading?: string;
    facts?: TFact[];
    text?: string;
    imageFile?: string;
}

/** One kind of data: `data` goes into data.json under `name`, and `blocks` onto the page. */
export interface ISection {
    name: TDownloadKey;
    data: unknown;
    blocks: IBlock[];
}

export type TSectionReader = (context: IContext, reader: IReader) => Promise<ISection>;
