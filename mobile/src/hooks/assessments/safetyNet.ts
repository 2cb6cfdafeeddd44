import { toIso } from '@leeward/core/time/units';
import { useEffect } from 'react';

import { i18n } from '@/i18n';
import { openCrisisOutbox, reportCrisisAnswer } from '@/services/assessments/crisisOutbox';
import { overallDelivery, type TDelivery, useAnswerDeliveryStore } from '@/stores/answerDeliveryStore';
import { serverNow } from '@/stores/clockStore';
import { openCrisisSheet, setCrisisNotice, useCrisisStore } from '@/stores/crisisStore';
import { toast } from '@/stores/toastStore';

const noticeFor = (delivery: TDelivery = 'sending'): string =>
    `${i18n.t(`safety.delivery.${delivery}`)} ${i18n.t('safety.notWatched')}`;

/** Shows crisis resources, and tells the care team. Neither waits for the other. */
export function respondToCrisisAnswer(sittingId: string, answer: number): void {
    openCrisisSheet(noticeFor(overallDelivery(useAnswerDeliveryStore.getState())));
    reportCrisisAnswer({ sittingId, answer, answeredAt: toIso(serverNow()) }).catch(() =>
        toast.error(i18n.t('assessments.notSaved')),
    );
}

function announce(delivery: TDelivery | undefined, before: TDelivery | undefined): void {
    if (!delivery || delivery === before) return;
    if (useCrisisStore.getState().notice === noticeFor(before)) setCrisisNotice(noticeFor(delivery));
    else if (delivery === 'sent') toast.info(i18n.t('safety.delivery.sent'));
}

/** While someone is signed in, sends their unsent crisis answers and keeps what they were told of them true. */
export function useSafetyNet(): void {
    useEffect(() => openCrisisOutbox(), []);
    useEffect(
        () =>
            useAnswerDeliveryStore.subscribe((now, before) => announce(overallDelivery(now), overallDelivery(before))),
        [],
    );
}

export function useAnswerDelivery(): TDelivery | undefined {
    return useAnswerDeliveryStore(overallDelivery);
}
