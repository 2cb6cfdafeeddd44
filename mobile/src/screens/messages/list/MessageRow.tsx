import type { TMessage } from '@leeward/core/messaging/schemas';
import { MINUTE } from '@leeward/core/time/units';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { cn, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useUser } from '@/hooks/useUser';

import { Bubble } from './Bubble';
import { Footnote } from './Footnote';
import { PhotoBubble } from './PhotoBubble';

const LONGEST_PAUSE_IN_A_RUN = 5 * MINUTE;

/** A run of messages shares one footnote, so all that it says must be true of each. */
function continuesRun(message: TMessage, next: TMessage | undefined): boolean {
    return (
        next?.senderId === message.senderId &&
        (next.readAt === null) === (message.readAt === null) &&
        Date.parse(next.sentAt) - Date.parse(message.sentAt) <= LONGEST_PAUSE_IN_A_RUN
    );
}

function Receipt({ message, hasReadMarks }: { message: TMessage; hasReadMarks: boolean }): ReactElement {
    const { t } = useTranslation();
    const time = useFormat().time(message.sentAt);
    const user = useUser();

    if (message.senderId !== user.id) {
        const formerProvider = message.senderId !== user.provider?.id && message.providerName;
        return <Footnote>{formerProvider ? `${formerProvider} · ${time}` : time}</Footnote>;
    }
    return hasReadMarks && message.readAt ? (
        <Footnote icon={CheckCheck}>{t('messages.read', { time })}</Footnote>
    ) : (
        <Footnote icon={Check}>{t('messages.sent', { time })}</Footnote>
    );
}

function DaySeparator({ sentAt, now }: { sentAt: string; now: number }): ReactElement {
    const format = useFormat();
    const isThisYear = format.yearOf(sentAt) === format.yearOf(now);
    return (
        <Text isHeading variant="caption" weight="medium" tone="muted" className="pt-4 pb-2 text-center">
            {isThisYear ? format.relativeDay(sentAt, now, 'long') : format.fullDate(sentAt)}
        </Text>
    );
}

interface IMessageRowProps {
    message: TMessage;
    previous: TMessage | undefined;
    next: TMessage | undefined;
    now: number;
    hasReadMarks: boolean;
    /** Under the bubble. */
    children?: ReactNode;
}

export const MessageRow = memo(function MessageRow({
    message,
    previous,
    next,
    now,
    hasReadMarks,
    children,
}: IMessageRowProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const { role } = useUser();
    const { author, text, imageUrl, isFlagged, sentAt } = message;
    const isOwn = author === role;
    const opensDay = !previous || format.dateOf(previous.sentAt) !== format.dateOf(sentAt);

    return (
        <View>
            {opensDay && <DaySeparator sentAt={sentAt} now={now} />}
            <View
                className={cn(
                    'gap-1',
                    isOwn ? 'items-end' : 'items-start',
                    previous && continuesRun(previous, message) ? 'pt-1' : 'pt-2.5',
                )}
            >
                {imageUrl ? <PhotoBubble url={imageUrl} /> : <Bubble text={text ?? ''} isOwn={isOwn} />}
                {children}
                {isFlagged && (
                    <Footnote icon={LifeBuoy} tone={isOwn ? 'muted' : 'danger'}>
                        {t(`messages.flagged.${role}`)}
                    </Footnote>
                )}
                {author !== 'assistant' && !continuesRun(message, next) && (
                    <Receipt message={message} hasReadMarks={hasReadMarks} />
                )}
            </View>
        </View>
    );
});
