import type { TCardSide } from '@leeward/core/intake/schemas';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Picture, PrivateImage } from '@/components/photos';
import { cn, Icon, Spinner, Text, Touchable } from '@/components/ui';
import type { IPhotoUpload } from '@/hooks/photos/usePhotoUpload';

import { RetakeSheet } from './RetakeSheet';

const TILE = 'aspect-[1.45] items-center justify-center gap-1 overflow-hidden rounded-tile';

interface ICardSideProps {
    side: TCardSide;
    url: string | null;
    photo: IPhotoUpload;
}

function Tile({ side, url, photo, onOpen }: ICardSideProps & { onOpen: () => void }): ReactElement {
    const { t } = useTranslation();
    const name = t(`intake.card.${side}.name`);
    const { previewUri } = photo.state;

    if (photo.isBusy || previewUri) {
        return (
            <View className={cn(TILE, 'bg-surface-secondary')}>
                <View className="absolute inset-0 opacity-40">
                    {!!previewUri && <Picture uri={previewUri} label={name} />}
                </View>
                {photo.isBusy && <Spinner />}
            </View>
        );
    }
    if (url) {
        return (
            <Touchable aria-label={t(`intake.card.${side}.review`)} onPress={onOpen}>
                <PrivateImage url={url} label={name} className={TILE} />
                <Icon
                    icon={RotateCcw}
                    color="accent"
                    className="absolute right-1.5 bottom-1.5 size-10 items-center justify-center rounded-full border border-field-border bg-surface"
                />
            </Touchable>
        );
    }
    return (
        <Touchable
            aria-label={`${t('intake.card.take')}: ${name}`}
            onPress={() => photo.pick('camera')}
            className={cn(TILE, 'border border-dashed border-accent bg-accent-soft')}
        >
            <Icon icon={Camera} size={24} color="accent" />
            <Text variant="secondary" weight="semibold" tone="accent" maxFontSizeMultiplier={1.4}>
                {t('intake.card.take')}
            </Text>
        </Touchable>
    );
}

export function CardSide(props: ICardSideProps): ReactElement {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const { side, url, photo } = props;

    return (
        <View className="flex-1">
            <Tile {...props} onOpen={() => setIsOpen(true)} />
            <View aria-live="polite" className="mt-2 flex-row items-center justify-center gap-1.5">
                <Icon icon={url ? CircleCheck : CircleDashed} size={18} color={url ? 'success' : 'muted'} />
                <Text variant="secondary" weight="semibold" tone={url ? 'foreground' : 'muted'} className="shrink">
                    {t(`intake.card.${side}.${url ? 'added' : 'needed'}`)}
                </Text>
            </View>
            {!!url && (
                <RetakeSheet
                    side={side}
                    url={url}
                    isOpen={isOpen}
                    onClose={() => setIsOpen(false)}
                    onRetake={photo.pick}
                />
            )}
        </View>
    );
}
