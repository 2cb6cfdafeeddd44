import Mic from 'lucide-react-native/icons/mic';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui';
import type { IDictationDriver } from '@/dictation/driver';
import { usePreference } from '@/hooks/usePreference';

import { FirstUseDialog } from './FirstUseDialog';

interface IMicrophoneButtonProps {
    driver: IDictationDriver;
    onStart: () => void;
    isBare: boolean;
    isDisabled: boolean;
}

/** Stays in place while listening, as a second way to stop, so that a screen reader keeps its focus. */
export function MicrophoneButton({ driver, onStart, isBare, isDisabled }: IMicrophoneButtonProps): ReactElement {
    const { t } = useTranslation();
    const isActive = useStore(driver.state, ({ activity }) => activity !== null);
    const [hasAgreed, setHasAgreed] = usePreference('hasAgreedToDictation');
    const [isExplaining, setIsExplaining] = useState(false);
    const restingTone = isBare ? undefined : 'accent';

    const start = (): void => {
        Keyboard.dismiss();
        onStart();
    };
    const press = (): void => {
        if (isActive) driver.send({ type: 'done' });
        else if (hasAgreed) start();
        else setIsExplaining(true);
    };
    const agree = (): void => {
        setHasAgreed(true);
        setIsExplaining(false);
        start();
    };

    return (
        <>
            <IconButton
                icon={Mic}
                label={t(isActive ? 'dictation.stop' : 'dictation.start')}
                tone={isActive ? 'accent-solid' : restingTone}
                color={isActive ? undefined : 'accent'}
                isDisabled={isDisabled}
                onPress={press}
                className={isBare ? 'rounded-xl' : 'm-1'}
            />
            {isExplaining && <FirstUseDialog onAgree={agree} onClose={() => setIsExplaining(false)} />}
        </>
    );
}
