import { RESEND_PAUSE } from '@leeward/core/auth/policy';
import type { TAddress } from '@leeward/core/auth/schemas';
import { SECOND } from '@leeward/core/time/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components/ui';
import type { IApiMutation } from '@/hooks/useApiMutation';
import { useNow } from '@/hooks/useNow';
import { formatTimer } from '@/i18n/durations';
import { useSentCodeStore } from '@/stores/sentCodeStore';
import { toast } from '@/stores/toastStore';

interface IResendCodeProps {
    address: TAddress;
    request: IApiMutation<TAddress, undefined>;
    onSent: () => void;
}

export function ResendCode({ address, request, onSent }: IResendCodeProps): ReactElement {
    const { t } = useTranslation();
    const allowedAt = useSentCodeStore(({ sentAt }) => sentAt + RESEND_PAUSE);
    const wait = allowedAt - useNow({ every: SECOND, wakeAt: [allowedAt] });

    if (wait > 0) {
        return (
            <Text variant="secondary" tone="muted" className="px-1 tabular-nums">
                {t('auth.resendIn', { time: formatTimer(Math.min(wait, RESEND_PAUSE)) })}
            </Text>
        );
    }

    const resend = (): void =>
        request.mutate(address, {
            onSuccess() {
                toast.success(t('auth.resent'));
                onSent();
            },
            onError: ({ message }) => toast.error(message),
        });
    return <Button label={t('auth.resend')} variant="link" size="sm" isBusy={request.isPending} onPress={resend} />;
}
