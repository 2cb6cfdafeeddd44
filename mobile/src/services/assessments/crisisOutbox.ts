/**
 * Carries an answer to PHQ-9 item 9 to the care team from the moment it is tapped. It is tried until the server has it:
 * through outages, restarts and a forced sign-out, and whether or not the questionnaire is ever finished.
 */

import { randomUUID } from 'expo-crypto';

import type { TBody } from '@/services/apiTypes';
import { backoff, pause } from '@/services/backoff';
import { callApi } from '@/services/http/callApi';
import { runWhile } from '@/services/runWhile';
import type { Vault } from '@/services/storage/vault';
import { survivingVault } from '@/services/storage/vaults';
import { type TDelivery, useAnswerDeliveryStore } from '@/stores/answerDeliveryStore';
import { isOffline } from '@/stores/connectionStore';

type TReport = TBody<'reportCrisisAnswer'>;

/** A vault's keys are not encrypted, so this one does not say which answer. */
const PREFIX = 'answer/';

const stoppers = new Map<string, () => void>();

function keepTrying(vault: Vault, key: string, body: TReport): void {
    const show = (delivery: TDelivery): void => {
        if (stoppers.has(key)) useAnswerDeliveryStore.setState({ [key]: delivery });
    };
    // Not given the signal: leaving the app to call 988 must not cut the request off.
    const send = (): Promise<boolean> =>
        callApi('reportCrisisAnswer', { body }, { idempotencyKey: key }).then(
            () => true,
            () => false,
        );

    const stop = runWhile('online', async (signal) => {
        for (let failures = 0; !(await send()); failures++) {
            show('waiting');
            await pause(backoff(failures), signal);
            if (signal.aborted) return;
        }
        show('sent');
        stop();
        await vault.remove(key);
    });
    stoppers.set(key, stop);
    show(isOffline() ? 'waiting' : 'sending');
}

/** Rejects if the answer could not be stored. It is sent all the same, for as long as the app runs. */
export function reportCrisisAnswer(report: TReport): Promise<void> {
    const vault = survivingVault();
    const key = PREFIX + randomUUID();
    const stored = vault.set(key, report);
    keepTrying(vault, key, report);
    return stored;
}

/** Takes up what an earlier run left unsent. Call the returned function when the sign-in ends. */
export function openCrisisOutbox(): () => void {
    const vault = survivingVault();
    let isOpen = true;

    void vault.keys(PREFIX).then(async (keys) => {
        for (const key of keys) {
            const report = await vault.get<TReport>(key);
            if (report && isOpen && !stoppers.has(key)) keepTrying(vault, key, report);
        }
    });
    return () => {
        isOpen = false;
        stoppers.forEach((stop) => stop());
        stoppers.clear();
        useAnswerDeliveryStore.setState({}, true);
    };
}
