import type { TAppointment, THistoryEntry } from '@leeward/core/scheduling/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, cn, FirstLine, Panel, SectionLabel, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useUser';

import { useSessionWords } from './useSessionWords';

interface IEntryProps {
    entry: THistoryEntry;
    who: string;
    today: string;
    isNewest: boolean;
    isOldest: boolean;
}

function Entry({ entry, who, today, isNewest, isOldest }: IEntryProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const { kind, at, startAt, amountCents, note } = entry;
    const day = format.dateOf(at) === today ? t('common.today') : format.monthDay(at);

    return (
        <View role="listitem" className="flex-row gap-3">
            <View className="w-5 items-center">
                <FirstLine>
                    <View className={cn('size-2 rounded-full', isNewest ? 'bg-accent' : 'bg-field-border')} />
                </FirstLine>
                {!isOldest && <View className="w-0.5 flex-1 rounded-full bg-separator" />}
            </View>
            <View className={cn('flex-1', !isOldest && 'pb-3')}>
                <View className="flex-row flex-wrap justify-between gap-x-3">
                    <Text variant="secondary" weight="medium" className="shrink">
                        {t(`appointments.happened.${kind}`, { who, amount: format.money(amountCents ?? 0) })}
                    </Text>
                    <Text variant="secondary" tone="muted">{`${day}, ${format.time(at)}`}</Text>
                </View>
                {!!startAt && (
                    <Text variant="secondary" tone="muted">
                        {t('appointments.forTime', { when: format.dayAndTime(startAt) })}
                    </Text>
                )}
                {!!note && (
                    <Panel className="mt-1.5 rounded-tile px-3 py-2">
                        <Text variant="secondary">{note}</Text>
                    </Panel>
                )}
            </View>
        </View>
    );
}

interface IHistoryProps {
    appointment: TAppointment;
    /** Newest first. */
    entries: readonly THistoryEntry[];
}

export function History({ appointment, entries }: IHistoryProps): ReactElement {
    const { t } = useTranslation();
    const { firstName } = useSessionWords();
    const { role } = useUser();
    const today = useFormat().dateOf(useNow());

    const nameOf = (actor: THistoryEntry['actor']): string => {
        if (actor === role) return t('appointments.you');
        return actor === 'client' || actor === 'provider' ? firstName(appointment[actor]) : t('appointments.theClinic');
    };

    return (
        <>
            <SectionLabel>{t('appointments.history')}</SectionLabel>
            <Card role="list">
                {entries.map((entry, index) => (
                    <Entry
                        key={entry.sequence}
                        entry={entry}
                        who={nameOf(entry.actor)}
                        today={today}
                        isNewest={index === 0}
                        isOldest={index === entries.length - 1}
                    />
                ))}
            </Card>
        </>
    );
}
