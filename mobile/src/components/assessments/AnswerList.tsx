import type { TAssessmentResult } from '@leeward/core/assessments/schemas';
import { isCrisisAnswer } from '@leeward/core/assessments/scoring';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, RowGroup, Text } from '@/components/ui';
import { useUser } from '@/hooks/useUser';

import { useWording } from './useWording';

interface IAnswerListProps {
    result: TAssessmentResult;
    variant?: 'card' | 'panel';
}

export function AnswerList({ result: { instrument, answers }, variant }: IAnswerListProps): ReactElement {
    const wording = useWording()(instrument);
    const isProvider = useUser().role === 'provider';

    return (
        <>
            <RowGroup variant={variant}>
                {answers.map((answer, item) => {
                    const isFlagged = isProvider && isCrisisAnswer(instrument, item, answer);
                    return (
                        <View key={item} accessible className="flex-row items-center gap-3 py-3">
                            <View className="flex-1 gap-0.5">
                                <Text variant="secondary" tone="muted">
                                    {item + 1}. {wording.items[item]}
                                </Text>
                                <Text weight="semibold" tone={isFlagged ? 'danger' : 'foreground'}>
                                    {wording.answers[answer]}
                                </Text>
                            </View>
                            <Chip label={String(answer)} {...(isFlagged && { icon: Flag, tone: 'danger' })} />
                        </View>
                    );
                })}
            </RowGroup>
            <Text variant="micro" tone="muted" className="px-1">
                {wording.code}: {wording.credit}
            </Text>
        </>
    );
}
