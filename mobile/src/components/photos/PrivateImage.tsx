import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { cn, Icon, Spinner, Text } from '@/components/ui';
import { usePrivateImage } from '@/hooks/photos/usePrivateImage';

import { type IPictureProps, Picture } from './Picture';

interface IPrivateImageProps extends Omit<IPictureProps, 'uri'> {
    /** An upload's `url`. */
    url: string;
    /** Gives the size and the corners. */
    className?: string;
}

/** It holds no control, so it can stand inside one. */
export function PrivateImage({ url, className, ...picture }: IPrivateImageProps): ReactElement {
    const { t } = useTranslation();
    const { data: uri, isFetching, isPaused } = usePrivateImage(url);

    return (
        <View className={cn('items-center justify-center gap-1 overflow-hidden bg-surface-secondary', className)}>
            {!!uri && <Picture uri={uri} {...picture} />}
            {!uri && isFetching && <Spinner />}
            {!uri && !isFetching && (
                <>
                    <Icon icon={ImageOff} color="muted" />
                    <Text variant="caption" tone="muted" className="px-2 text-center">
                        {t(isPaused ? 'photos.offline' : 'photos.unavailable')}
                    </Text>
                </>
            )}
        </View>
    );
}
