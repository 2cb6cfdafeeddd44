import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PrivateImage } from '@/components/photos';
import { Sheet, Touchable } from '@/components/ui';

export function PhotoBubble({ url }: { url: string }): ReactElement {
    const { t } = useTranslation();
    const [isEnlarged, setIsEnlarged] = useState(false);
    const label = t('messages.photo');

    return (
        <>
            <Touchable accessibilityHint={t('messages.enlarge')} onPress={() => setIsEnlarged(true)}>
                <PrivateImage url={url} label={label} className="h-40 w-56 rounded-panel rounded-br-md" />
            </Touchable>
            <Sheet title={label} isOpen={isEnlarged} onClose={() => setIsEnlarged(false)}>
                <PrivateImage url={url} label={label} fit="contain" className="aspect-square rounded-panel" />
            </Sheet>
        </>
    );
}
