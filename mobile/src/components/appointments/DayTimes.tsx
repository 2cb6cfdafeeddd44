import Globe from 'lucide-react-native/icons/globe';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { cn, Hint, Note, Pill, SectionLabel, useRoom } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

import { partOfDay } from './partOfDay';

const PARTS_OF_DAY = [
    { name: 'morning', icon: Sunrise },
    { name: 'afternoon', icon: Sun },
    { name: 'evening', icon: Moon },
] as const;

interface IDayTimesProps {
    starts: readonly string[];
    selected?: string | null;
    isDisabled: boolean;
    onPick: (startAt: string) => void;
}

export function DayTimes({ starts, selected, isDisabled, onPick }: IDayTimesProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const { isCramped } = useRoom();
    const [first, last] = [starts[0], starts.at(-1)];
    if (!first || !last) return <Note>{t('appointments.picker.dayFull')}</Note>;

    // On the night that the clocks change, the same time can come twice.
    const hasClockChange = format.zoneAbbreviation(first) !== format.zoneAbbreviation(last);
    const times = starts.map((startAt) => ({
        startAt,
        hour: format.hourOf(startAt),
        label: hasClockChange ? `${format.time(startAt)} ${format.zoneAbbreviation(startAt)}` : format.time(startAt),
    }));
    const parts = PARTS_OF_DAY.map((part) => ({
        ...part,
        times: times.filter(({ hour }) => partOfDay(hour) === part.name),
    })).filter((part) => part.times.length > 0);

    return (
        <>
            <Hint icon={Globe}>{t('appointments.picker.zone', { zone: format.zoneName(last) })}</Hint>
            {parts.map((part) => (
                <Fragment key={part.name}>
                    <SectionLabel icon={part.icon}>{t(`appointments.picker.${part.name}`)}</SectionLabel>
                    <View className="-m-1 flex-row flex-wrap">
                        {part.times.map(({ startAt, label }) => (
                            <View key={label} className={cn('p-1', isCramped || hasClockChange ? 'w-1/2' : 'w-1/3')}>
                                <Pill
                                    label={label}
                                    isSelected={startAt === selected}
                                    isDisabled={isDisabled}
                                    onPress={() => onPick(startAt)}
                                />
                            </View>
                        ))}
                    </View>
                </Fragment>
            ))}
        </>
    );
}
