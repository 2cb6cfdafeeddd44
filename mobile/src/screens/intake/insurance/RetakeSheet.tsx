import type { TCardSide } from '@leeward/core/intake/schemas';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PrivateImage } from '@/components/photos';
import { Button, Sheet, Text } from '@/components/ui';
import type { TPhotoSource } from '@/native/photos';

interface IRetakeSheetProps {
    side: TCardSide;
    url: string;
    isOpen: boolean;
    onClose: () => void;
    onRetake: (source: TPhotoSource) => void;
}

/** Shows one side large enough to check. The photo stays until another has arrived in its place. */
export function RetakeSheet({ side, url, isOpen, onClose, onRetake }: IRetakeSheetProps): ReactElement {
    const { t } = useTranslation();
    const name = t(`intake.card.${side}.name`);
    const retake = (source: TPhotoSource): void => {
        onClose();
        onRetake(source);
    };

    return (
        <Sheet title={name} isOpen={isOpen} onClose={onClose}>
            <PrivateImage url={url} label={name} fit="contain" className="aspect-[1.45] rounded-panel" />
            <Text tone="muted">{t('intake.card.check')}</Text>
            <Button variant="soft" icon={Camera} label={t('intake.card.retake')} onPress={() => retake('camera')} />
            <Button
                variant="outline"
                icon={ImageIcon}
                label={t('intake.card.library')}
                onPress={() => retake('library')}
            />
        </Sheet>
    );
}
