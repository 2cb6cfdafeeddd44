import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { createContext, type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text } from '@/components/ui';
import type { TPhotoSource } from '@/native/photos';

/** Asks whether a photo comes from the camera or the library. */
export const OfferPhotoContext = createContext<() => void>(() => undefined);

interface IPhotoChoiceProps {
    onPick: (source: TPhotoSource) => void;
    children: ReactNode;
}

export function PhotoChoiceProvider({ onPick, children }: IPhotoChoiceProps): ReactElement {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const offer = useCallback(() => setIsOpen(true), []);
    const pick = (source: TPhotoSource): void => {
        setIsOpen(false);
        onPick(source);
    };

    return (
        <OfferPhotoContext value={offer}>
            {children}
            <Sheet title={t('assistant.sendPhoto')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
                <Text tone="muted">{t('assistant.photoAdvice')}</Text>
                <Button icon={Camera} label={t('assistant.camera')} onPress={() => pick('camera')} />
                <Button
                    icon={ImageIcon}
                    variant="outline"
                    label={t('assistant.library')}
                    onPress={() => pick('library')}
                />
            </Sheet>
        </OfferPhotoContext>
    );
}
