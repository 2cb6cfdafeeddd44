import { zodResolver } from '@hookform/resolvers/zod';
import type { TAddress, TAddressKind } from '@leeward/core/auth/schemas';
import { typedAddress } from '@leeward/core/auth/typedAddress';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormField } from '@/components/ui';
import type { IApiMutation } from '@/hooks/useApiMutation';

const INPUTS = {
    email: { icon: Mail, inputMode: 'email', autoComplete: 'email' },
    phone: { icon: Smartphone, inputMode: 'tel', autoComplete: 'tel' },
} as const;

interface IAddressFormProps {
    label: string;
    /** Without it, the one field takes either kind. */
    kind?: TAddressKind;
    request: IApiMutation<TAddress, undefined>;
    onSent: (address: TAddress) => void;
}

export function AddressForm({ label, kind, request, onSent }: IAddressFormProps): ReactElement {
    const { t } = useTranslation();
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(z.object({ address: typedAddress(kind) })),
        defaultValues: { address: '' },
    });
    const submit = handleSubmit(({ address }) => request.mutate(address, { onSuccess: () => onSent(address) }));
    const { error } = request;

    return (
        <>
            <FormField
                {...INPUTS[kind ?? 'email']}
                control={control}
                name="address"
                label={label}
                placeholder={t(`auth.example.${kind ?? 'email'}`)}
                error={error?.fields.email ?? error?.fields.phone ?? error?.message}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="send"
                onChangeText={request.reset}
                onSubmitEditing={() => void submit()}
                className="mt-2 mb-1"
            />
            <Button label={t('auth.sendCode')} isBusy={request.isPending} onPress={() => void submit()} />
        </>
    );
}
