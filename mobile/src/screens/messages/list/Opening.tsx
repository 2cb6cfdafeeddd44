import type { TThread } from '@leeward/core/messaging/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSessionWords } from '@/components/appointments';
import { Text } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import { ThreadAvatar, useThreadName } from '@/screens/messages/ThreadAvatar';

import { Bubble } from './Bubble';

/** Stands above a thread's first message, and is all that an empty one shows. */
export function Opening({ thread }: { thread: TThread }): ReactElement {
    const { t } = useTranslation();
    const { firstName } = useSessionWords();
    const { role } = useUser();
    const name = useThreadName(thread);
    const isAssistant = thread.kind === 'assistant';

    return (
        <View className="gap-4 pt-6">
            <View className="items-center gap-1 px-6">
                <ThreadAvatar thread={thread} />
                <Text weight="semibold" className="mt-1 text-center">
                    {name}
                </Text>
                <Text variant="secondary" tone="muted" className="text-center">
                    {isAssistant ? t('assistant.private') : t(`messages.opening.${role}`)}
                </Text>
            </View>
            {isAssistant && <Bubble text={t('assistant.hello', { name: firstName(thread.client) })} />}
        </View>
    );
}
