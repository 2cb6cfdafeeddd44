import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UiProvider } from '@/components/shell';
import { insecureSetting } from '@/config/settings';
import { RootNavigator } from '@/navigation/RootNavigator';
import { AppProviders } from '@/providers/AppProviders';
import { StoppedScreen } from '@/screens/StoppedScreen';

// The first screen to be drawn hides it.
void preventAutoHideAsync();

export function App(): ReactElement {
    const { t } = useTranslation();
    const setting = insecureSetting();
    return (
        <UiProvider>
            {setting === null ? (
                <AppProviders>
                    <RootNavigator />
                </AppProviders>
            ) : (
                <StoppedScreen title={t('app.insecureTitle')} body={t('app.insecureBody', { setting })} />
            )}
        </UiProvider>
    );
}
