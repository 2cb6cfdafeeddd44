import { zodResolver } from '@hookform/resolvers/zod';
import { journalContentSchema, type TJournalContent } from '@leeward/core/journal/schemas';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { type FieldErrors, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { IDraft } from '@/services/journal/Drafts';
import type { IShownEntry, TVersion } from '@/services/journal/changes';
import { refreshTopic } from '@/services/live/refreshTopic';
import { toast } from '@/stores/toastStore';

import { useOpenJournal } from './useJournal';

type TTyped = IDraft['content'];

export interface IEntryEditor {
    form: UseFormReturn<TJournalContent>;
    save: () => void;
    remove: () => void;
    discard: () => void;
    /** The disk would not take the last save or delete. The text is still on screen. */
    hasFailed: boolean;
}

const BLANK: TTyped = { title: '', body: '', tags: [] };

const contentOf = ({ title, body, mood, tags }: TTyped): TTyped => ({ title, body, mood, tags });
const isSame = (a: TTyped, b: TTyped): boolean => JSON.stringify(contentOf(a)) === JSON.stringify(contentOf(b));

/** A draft that says what the entry says was saved just before the app was killed, and is no change any more. */
function startingPoint(
    entry: IShownEntry | undefined,
    draft: IDraft | undefined,
): Omit<IDraft, 'editId'> & { saved: TTyped } {
    const saved = contentOf(entry ?? BLANK);
    const version: TVersion | undefined = entry && { id: entry.id, editId: entry.editId, createdAt: entry.createdAt };
    return draft && !isSame(draft.content, saved) ? { ...draft, saved } : { base: version, content: saved, saved };
}

/** Edits the text that was there when the editor opened, whatever a sync brings meanwhile. */
export function useEntryEditor(
    entry: IShownEntry | undefined,
    draft: IDraft | undefined,
    onDone: () => void,
): IEntryEditor {
    const { t } = useTranslation();
    const client = useQueryClient();
    const { journal, drafts } = useOpenJournal();
    const [{ base, content, saved }] = useState(() => startingPoint(entry, draft));
    const [hasFailed, setHasFailed] = useState(false);
    const isFinished = useRef(false);
    const form = useForm<TJournalContent>({ resolver: zodResolver(journalContentSchema), defaultValues: content });

    useEffect(
        () =>
            form.subscribe({
                formState: { values: true },
                callback({ values }) {
                    if (isFinished.current) return;
                    const typed = { base, editId: randomUUID(), content: contentOf(values) };
                    void drafts.set(base?.id, isSame(values, saved) ? null : typed);
                },
            }),
        [form, drafts, base, saved],
    );

    async function finish(write?: () => Promise<void>): Promise<void> {
        if (isFinished.current) return;
        isFinished.current = true;
        try {
            await write?.();
        } catch {
            isFinished.current = false;
            setHasFailed(true);
            return;
        }
        await drafts.set(base?.id, null);
        onDone();
        if (write) await refreshTopic(client, 'journal');
    }

    const commit = (typed: TJournalContent): Promise<void> =>
        finish(
            isSame(typed, saved) && !entry?.refusal
                ? undefined
                : () => journal.write(typed, base, drafts.of(base?.id)?.editId),
        );

    // The mood is at the top, out of sight by the end of a long entry.
    const pointToMood = ({ mood }: FieldErrors<TJournalContent>): void => mood && toast.info(t('validation.mood'));

    return {
        form,
        hasFailed,
        save: () => void form.handleSubmit(commit, pointToMood)(),
        remove: () => void finish(() => journal.write(null, base)),
        discard: () => void finish(),
    };
}
