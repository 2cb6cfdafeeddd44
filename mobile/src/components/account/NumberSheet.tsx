import { spellPhone } from '@leeward/core/phone/phone';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, Skeleton } from '@/components/feedback';
import { Button, Panel, Sheet, Text } from '@/components/ui';
import type { TObstacle } from '@/hooks/account/useSaveNumber';
import { useClinic } from '@/hooks/useClinic';
import { openAppSettings } from '@/native/appSettings';
import { toast } from '@/stores/toastStore';

function NumberToCopy({ number }: { number: string }): ReactElement {
    const { t } = useTranslation();
    const copy = async (): Promise<void> => {
        if (await setStringAsync(number).catch(() => false)) toast.success(t('ourNumber.copied'));
        else toast.error(t('ourNumber.notCopied'));
    };
    return (
        <>
            <Panel className="py-6">
                <Text
                    variant="title"
                    isHeading={false}
                    selectable
                    maxFontSizeMultiplier={1.15}
                    className="text-center tabular-nums"
                >
                    {number}
                </Text>
            </Panel>
            <Button label={t('ourNumber.copy')} icon={Copy} onPress={() => void copy()} />
        </>
    );
}

export function NumberSheet({ obstacle, onClose }: { obstacle: TObstacle | null; onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const clinic = useClinic();
    return (
        <Sheet isOpen={obstacle !== null} onClose={onClose} title={t('ourNumber.title')}>
            <Text tone="muted" className="px-1">
                {t(`ourNumber.${obstacle ?? 'unavailable'}`)}
            </Text>
            <QueryView query={clinic} skeleton={<Skeleton className="h-36" />}>
                {({ phone }) => !!phone && <NumberToCopy number={spellPhone(phone)} />}
            </QueryView>
            {obstacle === 'denied' && openAppSettings && (
                <Button label={t('common.openSettings')} variant="outline" onPress={openAppSettings} />
            )}
        </Sheet>
    );
}
