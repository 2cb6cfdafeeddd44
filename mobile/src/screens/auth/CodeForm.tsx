import { CODE_LENGTH } from '@leeward/core/auth/policy';
import type { TAddress, TCodeEntry } from '@leeward/core/auth/schemas';
import { spellAddress } from '@leeward/core/auth/typedAddress';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { Button, CodeInput, IconTile, Strong, Text } from '@/components/ui';
import type { IApiMutation } from '@/hooks/useApiMutation';

import { ResendCode } from './ResendCode';

interface ICodeFormProps {
    address: TAddress;
    request: IApiMutation<TAddress, undefined>;
    confirm: IApiMutation<TCodeEntry, undefined>;
    onChangeAddress: () => void;
}

export function CodeForm({ address, request, confirm, onChangeAddress }: ICodeFormProps): ReactElement {
    const { t } = useTranslation();
    const [code, setCode] = useState('');
    const input = useRef<TextInput>(null);

    const startOver = (): void => {
        setCode('');
        input.current?.focus();
    };
    // A code that never reached the server stays, so that Continue can send it again.
    const submit = (entered: string): void =>
        confirm.mutate({ ...address, code: entered }, { onError: ({ isDefinite }) => isDefinite && startOver() });

    return (
        <View className="gap-5 pt-2">
            <IconTile icon={address.phone ? MessageSquareText : MailOpen} size="lg" />
            <View className="gap-2">
                <Text variant="title" aria-level={2}>
                    {t('auth.enterCode')}
                </Text>
                <Text tone="muted">
                    {t('auth.sentTo')}
                    {'\n'}
                    <Strong tone="foreground">{spellAddress(address)}</Strong>
                </Text>
            </View>
            <CodeInput
                ref={input}
                label={t('auth.code')}
                value={code}
                error={confirm.error?.message}
                autoFocus
                onChange={(typed) => {
                    confirm.reset();
                    setCode(typed);
                }}
                onComplete={submit}
            />
            <View className="gap-2">
                <Button
                    label={t('common.continue')}
                    isBusy={confirm.isPending}
                    isDisabled={code.length < CODE_LENGTH}
                    onPress={() => submit(code)}
                />
                <View className="flex-row flex-wrap items-center justify-between">
                    <ResendCode
                        address={address}
                        request={request}
                        onSent={() => {
                            confirm.reset();
                            startOver();
                        }}
                    />
                    <Button
                        label={t(address.phone ? 'auth.changeNumber' : 'auth.changeEmail')}
                        variant="link"
                        size="sm"
                        onPress={onChangeAddress}
                    />
                </View>
            </View>
        </View>
    );
}
