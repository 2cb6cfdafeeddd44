import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import { Screen, ScreenTitle, WelcomeScene } from '@/components/shell';
import { Note, Strong, Text, Touchable } from '@/components/ui';
import { useCanText, useRequestCode } from '@/hooks/useAuth';
import type { TScreenProps } from '@/navigation/types';
import { openCrisisSheet } from '@/stores/crisisStore';
import { useSessionStore } from '@/stores/sessionStore';

import { AddressForm } from './AddressForm';

export function WelcomeScreen({ navigation }: TScreenProps<'Welcome'>): ReactElement {
    const { t } = useTranslation();
    const endReason = useSessionStore((session) => session.endReason);
    const request = useRequestCode();
    const canText = useCanText();

    return (
        <Screen hero={<WelcomeScene />}>
            <ScreenTitle title={t('auth.headline')} subtitle={t('auth.promise')} />
            {endReason && endReason !== 'loggedOut' && <Note tone="info">{t(`auth.ended.${endReason}`)}</Note>}
            <AddressForm
                label={t(canText ? 'auth.emailOrPhone' : 'auth.email')}
                kind={canText === false ? 'email' : undefined}
                request={request}
                onSent={() => navigation.navigate('Code')}
            />
            <Text variant="secondary" tone="muted" className="mt-1 text-center">
                {t('auth.noPassword')}
            </Text>
            <Touchable onPress={() => openCrisisSheet()} className="mt-auto min-h-11 justify-center">
                <Text variant="secondary" tone="muted" className="text-center">
                    <Trans i18nKey="auth.inCrisis" components={{ strong: <Strong tone="accent" /> }} />
                </Text>
            </Touchable>
        </Screen>
    );
}
