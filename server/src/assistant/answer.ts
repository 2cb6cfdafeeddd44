import { type TUser } from '@leeward/core/accounts/schemas';
import { type TAction } from '@leeward/core/messaging/actions';

import { type TTextValues } from '@/platform/catalogue';
import { type ITransaction } from '@/platform/transaction';

import { type TSentence } from './text/en';

/** Who is asking, and how to speak to them. */
export interface IAsking {
    tx: ITransaction;
    client: TUser;
    say: (sentence: TSentence, values?: TTextValues) => string;
    /** An instant in the client's language and zone. */
    spell: (instant: number) => string;
}

export interface IAnswer {
    /** Those that are false are left out. */
    paragraphs: (string | false)[];
    actions: TAction[];
}

export type TAnswerer = (asking: IAsking) => IAnswer | Promise<IAnswer>;

/** The catalogue formats money from dollars. */
export function dollars(cents: number): number {
    return cents / 100;
}

export function waysToAPerson({ provider }: TUser): TAction[] {
    return provider ? [{ kind: 'messageProvider' }, { kind: 'callClinic' }] : [{ kind: 'callClinic' }];
}
