import UserPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow } from '@/components/ui';
import { useSaveNumber } from '@/hooks/account/useSaveNumber';

import { NumberSheet } from './NumberSheet';

/** Adds the clinic's calling number to the contacts. Where that cannot be done, it shows the number to copy. */
export function SaveNumberButton({ isRow }: { isRow?: boolean }): ReactElement {
    const { t } = useTranslation();
    const { save, isSaving, obstacle, dismiss } = useSaveNumber();
    return (
        <>
            {isRow ? (
                <ListRow icon={UserPlus} title={t('ourNumber.save')} onPress={save} />
            ) : (
                <Button icon={UserPlus} label={t('ourNumber.save')} variant="soft" isBusy={isSaving} onPress={save} />
            )}
            <NumberSheet obstacle={obstacle} onClose={dismiss} />
        </>
    );
}
