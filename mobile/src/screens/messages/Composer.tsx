import { MAX_MESSAGE_LENGTH } from '@leeward/core/messaging/policy';
import type { TThread } from '@leeward/core/messaging/schemas';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';

import { DictationField } from '@/components/dictation';
import { PhotoStatus } from '@/components/photos';
import { IconButton } from '@/components/ui';
import { useMessageDraft } from '@/hooks/messages/useMessageDraft';
import type { IOutbox } from '@/hooks/messages/useOutbox';
import { useIsOffline } from '@/hooks/useIsOffline';

import { OfferPhotoContext } from './assistant/PhotoChoice';

export function Composer({ thread, outbox }: { thread: TThread; outbox: IOutbox }): ReactElement {
    const { t } = useTranslation();
    const isOffline = useIsOffline();
    const offerPhoto = use(OfferPhotoContext);
    const [draft, changeDraft] = useMessageDraft(thread.id);
    const text = draft.trim();
    const prompt = t(`messages.prompt.${thread.kind}`);

    const send = (): void => {
        outbox.send({ text });
        changeDraft('');
    };

    return (
        <>
            <PhotoStatus photo={outbox.photo} />
            <DictationField
                variant="composer"
                label={prompt}
                placeholder={prompt}
                value={draft}
                onChangeText={changeDraft}
                maxLength={MAX_MESSAGE_LENGTH}
                editable={!isOffline}
                leading={
                    thread.kind === 'assistant' && (
                        <IconButton
                            icon={ImagePlus}
                            tone="accent"
                            label={t('assistant.sendPhoto')}
                            isDisabled={isOffline || outbox.photo.isBusy}
                            onPress={offerPhoto}
                        />
                    )
                }
                trailing={
                    <IconButton
                        icon={ArrowUp}
                        tone="accent-solid"
                        label={t('messages.send')}
                        isDisabled={isOffline || !text}
                        onPress={send}
                    />
                }
            />
        </>
    );
}
