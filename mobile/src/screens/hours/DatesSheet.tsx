import { typedDate } from '@leeward/core/intake/typedDate';
import {
    dayCount,
    type IDateHours,
    MAX_RANGE_DAYS,
    weekdayBlocks,
    withDates,
    withNextBlock,
    withoutDates,
} from '@leeward/core/scheduling/hourEdits';
import type { TBlock, THours } from '@leeward/core/scheduling/hours';
import { dateToDay, weekdayOf } from '@leeward/core/time/units';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Hint, Segmented, useValidationMessage } from '@/components/ui';
import { DateField } from '@/components/ui/DateField';

import { areValidBlocks, BlockFields } from './BlockFields';
import { HoursSheet } from './HoursSheet';
import type { IDraft } from './useDraft';

export interface IDatesDraft extends IDateHours {
    /** The range that is being changed, if this is not a new one. */
    replaces?: IDateHours;
    /** Until then the last day follows the first. */
    hasOwnEnd?: boolean;
}

interface IDatesSheetProps {
    draft: IDraft<IDatesDraft>;
    usualHours: THours;
    today: string;
}

const KINDS = ['off', 'other'] as const;

function useProblems(dates: IDateHours, today: string): { from?: string; to?: string } {
    const { t } = useTranslation();
    const messageOf = useValidationMessage();
    const [from, to] = [dates.from, dates.to].map((text) => messageOf(typedDate.safeParse(text).error?.issues[0]));
    if (from ?? to) return { from, to };
    if (dates.from < today) return { from: t('hours.dates.past') };
    if (dates.to < dates.from) return { to: t('hours.dates.order') };
    return dayCount(dates) > MAX_RANGE_DAYS ? { to: t('hours.dates.tooLong') } : {};
}

export function DatesSheet({ draft, usualHours, today }: IDatesSheetProps): ReactElement {
    const { t } = useTranslation();
    const { replaces, hasOwnEnd, ...dates } = draft.value;
    const problems = useProblems(dates, today);
    const kind = dates.blocks.length > 0 ? 'other' : 'off';

    const usualBlocks = (): TBlock[] => {
        const blocks = weekdayBlocks(usualHours, weekdayOf(dateToDay(dates.from)));
        return blocks.length > 0 ? blocks : withNextBlock([]);
    };
    const changeKind = (chosen: (typeof KINDS)[number]): void => {
        if (chosen !== kind) draft.change({ blocks: chosen === 'off' ? [] : usualBlocks() });
    };
    const changeFrom = (from: string): void => {
        const endFollows = !hasOwnEnd && typedDate.safeParse(from).success;
        draft.change(endFollows ? { from, to: from } : { from });
    };

    return (
        <HoursSheet
            title={t('hours.dates.title')}
            isOpen={draft.isOpen}
            onClose={draft.close}
            isValid={!problems.from && !problems.to && areValidBlocks(dates.blocks)}
            edit={(hours) => withDates(replaces ? withoutDates(hours, replaces) : hours, dates)}
        >
            <Segmented
                label={t('hours.dates.title')}
                options={KINDS.map((value) => ({ value, label: t(`hours.dates.${value}`) }))}
                value={kind}
                onChange={changeKind}
            />
            <DateField
                label={t('hours.dates.first')}
                value={dates.from}
                minDate={today}
                error={problems.from}
                onChange={changeFrom}
            />
            <DateField
                label={t('hours.dates.last')}
                value={dates.to}
                minDate={today}
                error={problems.to}
                onChange={(to) => draft.change({ to, hasOwnEnd: true })}
            />
            {kind === 'other' && <BlockFields blocks={dates.blocks} onChange={(blocks) => draft.change({ blocks })} />}
            <Hint icon={Info}>{t('hours.dates.nothingCancelled')}</Hint>
        </HoursSheet>
    );
}
