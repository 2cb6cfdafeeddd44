import { CODE_LENGTH } from '@leeward/core/auth/policy';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { AppScreen } from '@/components/app/AppScreen';
import { Button, CodeInput, IconTile, Strong, Text } from '@/components/ui';
import { useSignIn } from '@/hooks/useAuth';
import type { TScreenProps } from '@/navigation/types';
import { useSentCodeStore } from '@/stores/sentCodeStore';

import { ResendCode } from './ResendCode';

export function CodeScreen({ navigation }: TScreenProps<'Code'>): ReactElement | null {
    const { t } = useTranslation();
    const [address] = useState(() => useSentCodeStore.getState().address);
    const [code, setCode] = useState('');
    const input = useRef<TextInput>(null);
    const signIn = useSignIn();

    // A browser's history can lead here when no code was sent.
    useEffect(() => {
        if (!address) navigation.popTo('Welcome');
    }, [address, navigation]);
    if (!address) return null;

    const startOver = (): void => {
        setCode('');
        input.current?.focus();
    };
    // A code that never reached the server stays, so that Continue can send it again.
    const submit = (entered: string): void =>
        signIn.mutate({ ...address, code: entered }, { onError: ({ isDefinite }) => isDefinite && startOver() });

    return (
        <AppScreen title={t('auth.signIn')} className="gap-5 pt-4">
            <IconTile icon={MailOpen} size="lg" />
            <View className="gap-2">
                <Text variant="title" aria-level={2}>
                    {t('auth.enterCode')}
                </Text>
                <Text tone="muted">
                    {t('auth.sentTo')}
                    {'\n'}
                    <Strong tone="foreground">{address.email}</Strong>
                </Text>
            </View>
            <CodeInput
                ref={input}
                label={t('auth.code')}
                value={code}
                error={signIn.error?.message}
                autoFocus
                onChange={(typed) => {
                    signIn.reset();
                    setCode(typed);
                }}
                onComplete={submit}
            />
            <View className="gap-2">
                <Button
                    label={t('common.continue')}
                    isBusy={signIn.isPending}
                    isDisabled={code.length < CODE_LENGTH}
                    onPress={() => submit(code)}
                />
                <View className="flex-row flex-wrap items-center justify-between">
                    <ResendCode
                        address={address}
                        onSent={() => {
                            signIn.reset();
                            startOver();
                        }}
                    />
                    <Button
                        label={t('auth.changeEmail')}
                        variant="link"
                        size="sm"
                        onPress={() => navigation.goBack()}
                    />
                </View>
            </View>
        </AppScreen>
    );
}
