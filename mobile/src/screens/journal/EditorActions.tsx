import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog, Hint } from '@/components/ui';
import type { IEntryEditor } from '@/hooks/journal/useEntryEditor';
import { useHasDraft, useIsDiskFull } from '@/hooks/journal/useJournal';

interface IEditorActionsProps {
    editor: IEntryEditor;
    entryId: string | undefined;
    canDelete: boolean;
}

function ConfirmedAction({ kind, onConfirm }: { kind: 'delete' | 'discard'; onConfirm: () => void }): ReactElement {
    const { t } = useTranslation();
    const [isAsking, setIsAsking] = useState(false);
    const close = (): void => setIsAsking(false);
    const confirm = (): void => {
        close();
        onConfirm();
    };

    return (
        <>
            <Button
                size="sm"
                variant={kind === 'delete' ? 'danger-soft' : 'ghost'}
                label={t(`journal.${kind}.action`)}
                onPress={() => setIsAsking(true)}
                className="self-center"
            />
            <Dialog
                isOpen={isAsking}
                onClose={close}
                icon={Trash}
                tone="danger"
                title={t(`journal.${kind}.title`)}
                body={t(`journal.${kind}.body`)}
                actions={
                    <>
                        <Button label={t(`journal.${kind}.keep`)} onPress={close} />
                        <Button variant="danger-soft" label={t(`journal.${kind}.action`)} onPress={confirm} />
                    </>
                }
            />
        </>
    );
}

export function EditorActions({ editor, entryId, canDelete }: IEditorActionsProps): ReactElement {
    const { t } = useTranslation();
    const hasDraft = useHasDraft(entryId);
    const isDiskFull = useIsDiskFull();
    return (
        <>
            {hasDraft && !isDiskFull && (
                <Hint icon={Check} isCentered>
                    {t('journal.editor.draftKept')}
                </Hint>
            )}
            {hasDraft && <ConfirmedAction kind="discard" onConfirm={editor.discard} />}
            {canDelete && <ConfirmedAction kind="delete" onConfirm={editor.remove} />}
        </>
    );
}
