import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog, Note } from '@/components/ui';

interface IFirstUseDialogProps {
    onAgree: () => void;
    onClose: () => void;
}

export function FirstUseDialog({ onAgree, onClose }: IFirstUseDialogProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Dialog
            isOpen
            onClose={onClose}
            icon={Mic}
            title={t('dictation.firstUse.title')}
            body={t('dictation.firstUse.body')}
            actions={
                <>
                    <Button label={t('dictation.firstUse.agree')} onPress={onAgree} />
                    <Button label={t('dictation.firstUse.decline')} variant="ghost" onPress={onClose} />
                </>
            }
        >
            <Note tone="success">{t('dictation.firstUse.promise')}</Note>
        </Dialog>
    );
}
