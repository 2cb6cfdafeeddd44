import type { TInstrument } from '@leeward/core/assessments/instruments';
import { DAY } from '@leeward/core/time/units';
import { randomUUID } from 'expo-crypto';

import { survivingVault } from '@/services/storage/vaults';
import { serverNow } from '@/stores/clockStore';

/** A questionnaire that was begun, and that the server has not scored yet. */
export interface ISitting {
    id: string;
    startedAt: number;
    /** Questions are answered in order, so this has no gaps. */
    answers: number[];
    /** The question on screen, from 0. */
    item: number;
    /** Kept with the answers, so that sending them again after a restart still gives one result. */
    idempotencyKey: string;
}

/** The questions ask about the last two weeks. Older answers mostly describe another time. */
const RESUMABLE_FOR = 7 * DAY;

const keyOf = (instrument: TInstrument): string => `sitting/${instrument}`;

export function beginSitting(): ISitting {
    return { id: randomUUID(), startedAt: serverNow(), answers: [], item: 0, idempotencyKey: randomUUID() };
}

export function withAnswer(sitting: ISitting, answer: number): ISitting {
    if (sitting.answers[sitting.item] === answer) return sitting;
    const answers = [...sitting.answers];
    answers[sitting.item] = answer;
    return { ...sitting, answers, idempotencyKey: randomUUID() };
}

export function isResumable({ startedAt }: ISitting, now: number): boolean {
    return now < startedAt + RESUMABLE_FOR;
}

export async function loadSitting(instrument: TInstrument): Promise<ISitting | null> {
    return (await survivingVault().get<ISitting>(keyOf(instrument))) ?? null;
}

/** Null forgets it. */
export async function saveSitting(instrument: TInstrument, sitting: ISitting | null): Promise<void> {
    const vault = survivingVault();
    await (sitting ? vault.set(keyOf(instrument), sitting) : vault.remove(keyOf(instrument)));
}
