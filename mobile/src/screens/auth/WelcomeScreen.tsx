import { zodResolver } from '@hookform/resolvers/zod';
import { addressSchema } from '@leeward/core/auth/schemas';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Trans, useTranslation } from 'react-i18next';

import { Screen, ScreenTitle, WelcomeScene } from '@/components/shell';
import { Button, FormField, Note, Strong, Text, Touchable } from '@/components/ui';
import { useRequestCode } from '@/hooks/useAuth';
import type { TScreenProps } from '@/navigation/types';
import { openCrisisSheet } from '@/stores/crisisStore';
import { useSessionStore } from '@/stores/sessionStore';

export function WelcomeScreen({ navigation }: TScreenProps<'Welcome'>): ReactElement {
    const { t } = useTranslation();
    const endReason = useSessionStore((session) => session.endReason);
    const request = useRequestCode();
    const { control, handleSubmit } = useForm({ resolver: zodResolver(addressSchema), defaultValues: { email: '' } });
    const submit = handleSubmit((address) => request.mutate(address, { onSuccess: () => navigation.navigate('Code') }));

    return (
        <Screen hero={<WelcomeScene />}>
            <ScreenTitle title={t('auth.headline')} subtitle={t('auth.promise')} />
            {endReason && endReason !== 'loggedOut' && <Note tone="info">{t(`auth.ended.${endReason}`)}</Note>}
            <FormField
                control={control}
                name="email"
                label={t('auth.email')}
                placeholder={t('auth.emailExample')}
                icon={Mail}
                error={request.error?.fields.email ?? request.error?.message}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="send"
                onChangeText={request.reset}
                onSubmitEditing={() => void submit()}
                className="mt-2 mb-1"
            />
            <Button label={t('auth.sendCode')} isBusy={request.isPending} onPress={() => void submit()} />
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
