import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Note, ProgressBar, Text } from '@/components/ui';
import type { IPhotoUpload } from '@/hooks/photos/usePhotoUpload';
import { openAppSettings } from '@/native/appSettings';

/** How far a photo has got, or what stopped it and the way on. Nothing while idle. */
export function PhotoStatus({ photo }: { photo: IPhotoUpload }): ReactElement | null {
    const { t } = useTranslation();
    const { status, progress = 0, previewUri, message } = photo.state;

    if (status === 'idle') return null;
    if (status === 'denied') {
        const actions = (
            <>
                {openAppSettings && <Button size="sm" label={t('common.openSettings')} onPress={openAppSettings} />}
                <Button
                    size="sm"
                    variant="outline"
                    label={t('photos.useLibrary')}
                    onPress={() => photo.pick('library')}
                />
            </>
        );
        return (
            <Note tone="warning" icon={CameraOff} title={t('photos.deniedTitle')} action={actions}>
                {t('photos.deniedBody')}
            </Note>
        );
    }
    if (status === 'failed') {
        const actions = (
            <>
                {!!previewUri && <Button size="sm" label={t('common.retry')} onPress={photo.retry} />}
                <Button
                    size="sm"
                    variant="outline"
                    label={t(previewUri ? 'photos.discard' : 'common.close')}
                    onPress={photo.dismiss}
                />
            </>
        );
        return (
            <Note tone="danger" title={t('photos.notSent')} action={actions}>
                {message}
            </Note>
        );
    }
    return (
        <View className="gap-1.5">
            <ProgressBar value={progress} label={t(`photos.${status}`)} />
            <Text variant="secondary" tone="muted">
                {t(`photos.${status}`)}
            </Text>
        </View>
    );
}
