import { useKeepAwake } from 'expo-keep-awake';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button, cn, Icon, ProgressBar, Text } from '@/components/ui';
import type { IDictationDriver } from '@/dictation/driver';
import { formatTimer } from '@/i18n/durations';

const METER_STEPS = 20;

const TITLES = {
    asking: 'dictation.starting',
    opening: 'dictation.starting',
    listening: 'dictation.listening',
    finishing: 'dictation.finishing',
} as const;

interface IPartProps {
    driver: IDictationDriver;
}

function Gauges({ driver }: IPartProps): ReactElement {
    const { t } = useTranslation();
    const level = useStore(driver.level, (exact) => Math.round(exact * METER_STEPS) / METER_STEPS);
    const seconds = useStore(driver.state, ({ activity }) => activity?.seconds ?? 0);
    return (
        <>
            {/* A screen reader that read the level out would be dictating it. */}
            <View aria-hidden className="flex-1">
                <ProgressBar value={level} label={t('dictation.level')} />
            </View>
            <Text role="timer" tone="muted" className="tabular-nums">
                {formatTimer(seconds * 1000)}
            </Text>
        </>
    );
}

export function ListeningPanel({ driver, isCompact }: IPartProps & { isCompact: boolean }): ReactElement {
    const { t } = useTranslation();
    const phase = useStore(driver.state, ({ activity }) => activity?.phase ?? 'finishing');
    const canUndo = useStore(driver.state, ({ revert }) => revert !== null);
    // Nobody touches the screen while speaking, and a phone that locks would end the dictation.
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    const size = isCompact ? 'sm' : 'md';

    return (
        <View className={cn('rounded-panel border border-border bg-surface', isCompact ? 'gap-2 p-3' : 'gap-3 p-4')}>
            <View className="flex-row items-center gap-3">
                <View className="size-7 items-center justify-center rounded-full bg-danger-soft">
                    <Icon icon={Mic} size={16} color="danger" />
                </View>
                <Text weight="semibold" className="shrink">
                    {t(TITLES[phase])}
                </Text>
                <Gauges driver={driver} />
            </View>
            <View className="flex-row gap-3">
                <Button
                    label={t('dictation.undo')}
                    icon={Undo}
                    variant="outline"
                    size={size}
                    isDisabled={!canUndo}
                    onPress={() => driver.send({ type: 'reverted' })}
                    className="flex-1"
                />
                <Button
                    label={t('common.done')}
                    icon={Check}
                    size={size}
                    isBusy={phase === 'finishing'}
                    onPress={() => driver.send({ type: 'done' })}
                    className="flex-1"
                />
            </View>
        </View>
    );
}
