import { SELF_HARM_ITEM } from '@leeward/core/assessments/instruments';
import type { TAssessmentResult } from '@leeward/core/assessments/schemas';
import type { TChartFlag } from '@leeward/core/safety/schemas';
import { MINUTE } from '@leeward/core/time/units';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWording } from '@/components/assessments';
import { useFlagTime } from '@/components/safety/useFlagTime';
import { Button, IconTile, Text, useRoom } from '@/components/ui';

const NOTABLE_DELAY = 5 * MINUTE;

interface IFlagDetailsProps {
    flag: TChartFlag;
    results: readonly TAssessmentResult[];
    onOpenResult: (id: string) => void;
}

/** What raised a flag, and what has become of it. */
export function FlagDetails({ flag, results, onOpenResult }: IFlagDetailsProps): ReactElement {
    const { t } = useTranslation();
    const { hasLargeText } = useRoom();
    const timeOf = useFlagTime();
    const { answers } = useWording()('PHQ9');
    const { cause, raisedAt, item, escalation, acknowledgement } = flag;
    const result = results.find(({ id }) => id === item?.resultId);
    const finalAnswer = result?.answers[SELF_HARM_ITEM];
    const wasDelayed = item && Date.parse(raisedAt) - Date.parse(item.answeredAt) >= NOTABLE_DELAY;
    const wasChanged = finalAnswer !== undefined && finalAnswer !== item?.answer;

    const story = [
        t(`safety.explanations.${cause}`, { answer: item && answers[item.answer] }),
        wasDelayed && t('safety.delayed', { time: timeOf(item.answeredAt) }),
        item && !result && t('safety.unfinished'),
        wasChanged && t('safety.changed', { answer: answers[finalAnswer] }),
    ];
    const steps = [
        escalation && t('safety.escalated', { time: timeOf(escalation.at) }),
        acknowledgement && t(`safety.acknowledgedBy.${acknowledgement.by}`, { time: timeOf(acknowledgement.at) }),
    ].filter(Boolean);

    return (
        <View className="flex-row gap-3">
            {!hasLargeText && <IconTile icon={Flag} tone={acknowledgement ? 'neutral' : 'danger-solid'} />}
            <View className="flex-1 gap-0.5">
                <Text weight="semibold" tone={acknowledgement ? 'foreground' : 'danger'}>
                    {`${t('safety.flags', { count: 1 })} · ${timeOf(raisedAt)}`}
                </Text>
                <Text variant="secondary">{story.filter(Boolean).join(' ')}</Text>
                {steps.length > 0 && (
                    <Text variant="secondary" tone="muted">
                        {steps.join('\n')}
                    </Text>
                )}
                {result && (
                    <Button
                        label={t('safety.seeAnswers')}
                        variant="link"
                        size="sm"
                        onPress={() => onOpenResult(result.id)}
                        className="-my-1.5 -ml-1 self-start"
                    />
                )}
            </View>
        </View>
    );
}
