import type { TAppointment } from '@leeward/core/scheduling/schemas';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountdownChip, useSessionWords } from '@/components/appointments';
import { Hero } from '@/components/shell';
import { Icon, Text } from '@/components/ui';
import { JoinButton } from '@/components/video/JoinButton';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function NextSession({ appointment }: { appointment: TAppointment }): ReactElement {
    const { t } = useTranslation();
    const { id, client, startAt, durationMin, type } = appointment;
    const navigation = useAppNavigation();
    const words = useSessionWords();
    const format = useFormat();
    const day = format.relativeDay(startAt, useNow());

    return (
        <Hero
            label={t('today.next')}
            accessory={<CountdownChip appointment={appointment} />}
            action={<JoinButton appointment={appointment} isOnHero />}
            headline={
                <View className="flex-row items-center gap-1">
                    <Text variant="heading" tone="hero-foreground" isHeading={false} className="shrink">
                        {client.displayName}
                    </Text>
                    <Icon icon={ChevronRight} color="hero-muted" />
                </View>
            }
            onPress={() => navigation.navigate('Appointment', { id })}
        >
            <Text weight="semibold" tone="hero-foreground">{`${day}, ${format.timeRange(startAt, durationMin)}`}</Text>
            <Text variant="secondary" tone="hero-muted">
                {words.typeAndLength(type)}
            </Text>
        </Hero>
    );
}
