import { withWeekdays } from '@leeward/core/scheduling/hourEdits';
import type { TBlock } from '@leeward/core/scheduling/hours';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, Hint, Pill, toggled } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { capitalized } from '@/i18n/format';

import { areValidBlocks, BlockFields } from './BlockFields';
import { HoursSheet } from './HoursSheet';
import type { IDraft } from './useDraft';
import { WEEK } from './week';

export interface IWeekdayDraft {
    weekday: number;
    blocks: TBlock[];
    copyTo: number[];
}

export function WeekdaySheet({ draft }: { draft: IDraft<IWeekdayDraft> }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const { weekday, blocks, copyTo } = draft.value;

    return (
        <HoursSheet
            title={t('hours.dayTitle', { day: format.weekdayName(weekday) })}
            isOpen={draft.isOpen}
            onClose={draft.close}
            isValid={areValidBlocks(blocks)}
            edit={(hours) => withWeekdays(hours, { weekdays: [weekday, ...copyTo], blocks })}
        >
            {blocks.length === 0 && <Hint>{t('hours.closedDay')}</Hint>}
            <BlockFields blocks={blocks} onChange={(changed) => draft.change({ blocks: changed })} />
            <Field label={t('hours.copy')} hint={t('hours.copyHint')} className="my-1">
                <View role="group" aria-label={t('hours.copy')} className="flex-row flex-wrap gap-1">
                    {WEEK.filter((day) => day !== weekday).map((day) => (
                        <Pill
                            key={day}
                            label={capitalized(format.weekdayName(day, 'short'))}
                            isSelected={copyTo.includes(day)}
                            onPress={() => draft.change({ copyTo: toggled(copyTo, day) })}
                            className="grow px-1"
                        />
                    ))}
                </View>
            </Field>
        </HoursSheet>
    );
}
