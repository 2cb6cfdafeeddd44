import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/app/AppScreen';
import { useRequestCode, useSignIn } from '@/hooks/useAuth';
import type { TScreenProps } from '@/navigation/types';
import { useSentCodeStore } from '@/stores/sentCodeStore';

import { CodeForm } from './CodeForm';

export function CodeScreen({ navigation }: TScreenProps<'Code'>): ReactElement | null {
    const { t } = useTranslation();
    const [address] = useState(() => useSentCodeStore.getState().address);
    const request = useRequestCode();
    const signIn = useSignIn();

    // A browser's history can lead here when no code was sent.
    useEffect(() => {
        if (!address) navigation.popTo('Welcome');
    }, [address, navigation]);
    if (!address) return null;

    return (
        <AppScreen title={t('auth.signIn')}>
            <CodeForm
                address={address}
                request={request}
                confirm={signIn}
                onChangeAddress={() => navigation.goBack()}
            />
        </AppScreen>
    );
}
