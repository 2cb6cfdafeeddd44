import { useEffect, useRef, useState } from 'react';

import { i18n } from '@/i18n';
import { keepDraft, readDraft } from '@/services/messages/unsent';
import { toast } from '@/stores/toastStore';

export function useMessageDraft(threadId: string): [text: string, change: (text: string) => void] {
    const [text, setText] = useState<string>();
    const hasWarned = useRef(false);

    useEffect(() => {
        readDraft(threadId).then(
            (kept) => setText((typed) => typed ?? kept),
            () => undefined,
        );
    }, [threadId]);

    const change = (typed: string): void => {
        setText(typed);
        keepDraft(threadId, typed).catch(() => {
            if (!hasWarned.current) toast.error(i18n.t('messages.notKept'));
            hasWarned.current = true;
        });
    };
    return [text ?? '', change];
}
