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

export function NextAppointment({ appointment }: { appointment: TAppointment }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const words = useSessionWords();
    const navigation = useAppNavigation();
    const now = useNow();
    const { id, startAt, type, provider } = appointment;

    return (
        <Hero
            label={t('home.next')}
            accessory={<CountdownChip appointment={appointment} />}
            action={<JoinButton appointment={appointment} isOnHero />}
            headline={
                <Text variant="title" tone="hero-foreground" isHeading={false}>
                    {format.relativeDayAndTime(startAt, now)}
                </Text>
            }
            onPress={() => navigation.navigate('Appointment', { id })}
        >
            <Text weight="semibold" tone="hero-foreground">
                {words.providerName(provider)}
            </Text>
            <Text variant="secondary" tone="hero-muted">
                {`${words.typeAndLength(type)} · ${t('appointments.video')}`}
            </Text>
            <View className="mt-1.5 flex-row items-center gap-0.5">
                <Text variant="secondary" weight="semibold" tone="hero-foreground">
                    {t('home.details')}
                </Text>
                <Icon icon={ChevronRight} size={16} color="hero-foreground" />
            </View>
        </Hero>
    );
}
