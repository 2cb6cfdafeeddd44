import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { i18n } from '@/i18n';
import { type IIntakeDraft, readIntakeDraft, writeIntakeDraft } from '@/services/intakeDraftService';
import { toast } from '@/stores/toastStore';

const DRAFT_KEY = ['intakeDraft'];

interface IKeptDraft {
    /** Undefined while it is being read. */
    draft: IIntakeDraft | undefined;
    changeDraft: (change: (draft: IIntakeDraft) => IIntakeDraft) => void;
}

export function useIntakeDraft(): IKeptDraft {
    const client = useQueryClient();
    const { data: draft } = useQuery({
        queryKey: DRAFT_KEY,
        // The saved steps are on the server, so the wizard can open without it.
        queryFn: () => readIntakeDraft().catch((): IIntakeDraft => ({})),
        networkMode: 'always',
        staleTime: 'static',
        meta: { isPersisted: false },
    });

    const changeDraft = useCallback<IKeptDraft['changeDraft']>(
        (change) => {
            const changed = change(client.getQueryData(DRAFT_KEY) ?? {});
            client.setQueryData(DRAFT_KEY, changed);
            writeIntakeDraft(changed).catch(() => toast.error(i18n.t('intake.draftNotKept')));
        },
        [client],
    );
    return { draft, changeDraft };
}
