import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable, useIsCramped } from '@/components/ui';
import { openCrisisSheet } from '@/stores/crisisStore';

export function GetHelpButton(): ReactElement {
    const { t } = useTranslation();
    const isCramped = useIsCramped();

    return (
        <Touchable
            aria-label={t('crisis.getHelp')}
            onPress={() => openCrisisSheet()}
            className="justify-center rounded-full"
        >
            <View className="min-h-8.5 flex-row items-center gap-1.5 rounded-full border border-border bg-surface pr-3 pl-2.5">
                <Icon icon={LifeBuoy} size={18} color="accent" />
                <Text variant="caption" weight="semibold" tone="accent" maxFontSizeMultiplier={1.4}>
                    {t(isCramped ? 'crisis.getHelpShort' : 'crisis.getHelp')}
                </Text>
            </View>
        </Touchable>
    );
}
