import Mic from 'lucide-react-native/icons/mic';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui';
import type { IDictationDriver } from '@/dictation/driver';
import { usePreference } from '@/hooks/usePreference';

import { FirstUseDialog } from './FirstUseDialog';

const LOOKS = {
    bare: { resting: { color: 'accent' }, active: { color: 'danger' } },
    round: { resting: { tone: 'accent' }, active: { tone: 'accent-solid' } },
} as const;

interface IMicrophoneButtonProps {
    driver: IDictationDriver;
    onStart: () => void;
    isBare: boolean;
    isDisabled: boolean;
}

/** Stays in place while listening, as a second way to stop, so that a screen reader keeps its focus. */
export const MicrophoneButton = memo(function MicrophoneButton({
    driver,
    onStart,
    isBare,
    isDisabled,
}: IMicrophoneButtonProps): ReactElement {
    const { t } = useTranslation();
    const isActive = useStore(driver.state, ({ activity }) => activity !== null);
    const [hasAgreed, setHasAgreed] = usePreference('hasAgreedToDictation');
    const [isExplaining, setIsExplaining] = useState(false);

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
                isDisabled={isDisabled}
                onPress={press}
                className={isBare ? '-m-1' : undefined}
                {...LOOKS[isBare ? 'bare' : 'round'][isActive ? 'active' : 'resting']}
            />
            {isExplaining && <FirstUseDialog onAgree={agree} onClose={() => setIsExplaining(false)} />}
        </>
    );
});
