import type { TAction } from '@leeward/core/messaging/actions';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/ui';
import type { IOutbox } from '@/hooks/messages/useOutbox';
import { useIsOffline } from '@/hooks/useIsOffline';

import { useActions } from './useActions';

const SUGGESTIONS: TAction[] = [
    { kind: 'addPhoto' },
    { kind: 'ask', topic: 'price' },
    { kind: 'ask', topic: 'move' },
    { kind: 'ask', topic: 'cancel' },
];

interface IActionsProps {
    actions: TAction[];
    outbox: IOutbox;
}

/** The buttons that lead from an answer to a screen. They stay with it. */
export function Links({ actions, outbox }: IActionsProps): ReactElement | null {
    const links = actions.map(useActions(outbox)).flatMap((button) => (button && !button.isReply ? button : []));
    if (links.length === 0) return null;

    return (
        <View className="mt-1 max-w-full flex-row flex-wrap gap-2">
            {links.map(({ label, icon, onPress }) => (
                <Pill
                    key={label}
                    variant="soft"
                    trailingIcon={icon ? undefined : ChevronRight}
                    {...{ label, icon, onPress }}
                />
            ))}
        </View>
    );
}

/** What to say next: the latest answer's own replies, or else the usual ones. A crisis answer is followed by none. */
export function Suggestions({ actions, outbox }: IActionsProps): ReactElement | null {
    const isDisabled = useIsOffline() || outbox.photo.isBusy || outbox.outgoing.some(({ isSending }) => isSending);
    const buttonFor = useActions(outbox);
    if (actions.some(({ kind }) => kind === 'getHelp')) return null;

    const repliesIn = (offered: TAction[]): ReactElement[] =>
        offered
            .map(buttonFor)
            .flatMap((button) => (button?.isReply ? button : []))
            .map(({ label, icon, onPress }) => (
                <Pill key={label} variant="accent" {...{ label, icon, onPress, isDisabled }} />
            ));
    const asksBack = actions.some(({ kind }) => kind === 'ask' || kind === 'fileCard');

    return <View className="mt-4 flex-row flex-wrap gap-2">{repliesIn(asksBack ? actions : SUGGESTIONS)}</View>;
}
