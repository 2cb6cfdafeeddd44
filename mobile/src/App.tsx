import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

export function App(): ReactElement {
    const { t } = useTranslation();
    return (
        <View className="flex-1 items-center justify-center bg-background">
            <Text className="text-foreground">{t('common.appName')}</Text>
        </View>
    );
}
