import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, Note } from '@/components/ui';
import type { IDictationDriver } from '@/dictation/driver';
import { SILENCE_SECONDS } from '@/dictation/machine';
import { openAppSettings } from '@/native/appSettings';

import { Announcer } from './Announcer';
import { ListeningPanel } from './ListeningPanel';

interface IDictationStatusProps {
    driver: IDictationDriver;
    maxLength: number;
    isCompact: boolean;
    isEditable: boolean;
}

/** The panel while listening; afterwards, why it stopped and Undo. A keystroke does not render it again. */
export const DictationStatus = memo(function DictationStatus({
    driver,
    maxLength,
    isCompact,
    isEditable,
}: IDictationStatusProps): ReactElement {
    const { t } = useTranslation();
    const isActive = useStore(driver.state, ({ activity }) => activity !== null);
    const isListening = useStore(driver.state, ({ activity }) => activity?.phase === 'listening');
    const notice = useStore(driver.state, (state) => state.notice);
    const revert = useStore(driver.state, (state) => state.revert?.kind);
    const [hasListened, setHasListened] = useState(false);
    // A notice says that listening stopped, so nothing is left to say once it clears.
    if (isListening && !hasListened) setHasListened(true);
    if (notice && hasListened) setHasListened(false);

    const noticeKey = notice === 'denied' && !openAppSettings ? 'deniedInBrowser' : notice;
    const message = noticeKey && t(`dictation.notices.${noticeKey}`, { maxLength, seconds: SILENCE_SECONDS });
    const progress = hasListened ? t(isListening ? 'dictation.started' : 'dictation.stopped') : undefined;

    return (
        <>
            <Announcer text={message ?? progress} />
            {isActive && <ListeningPanel driver={driver} isCompact={isCompact} />}
            {!!message && (
                <Note
                    tone={notice === 'silence' ? 'info' : 'warning'}
                    action={
                        notice === 'denied' &&
                        openAppSettings && (
                            <Button
                                label={t('common.openSettings')}
                                variant="outline"
                                size="sm"
                                onPress={openAppSettings}
                            />
                        )
                    }
                >
                    {message}
                </Note>
            )}
            {!isActive && revert && (
                <Button
                    label={t(`dictation.revert.${revert}`)}
                    icon={revert === 'undo' ? Undo : Redo}
                    variant="link"
                    size="sm"
                    isDisabled={!isEditable}
                    onPress={() => driver.send({ type: 'reverted' })}
                    className="-my-1 self-start"
                />
            )}
        </>
    );
});
