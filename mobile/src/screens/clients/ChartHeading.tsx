import type { TChart } from '@leeward/core/charts/schemas';
import { ageOn } from '@leeward/core/intake/age';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageButton } from '@/components/messages/MessageButton';
import { Avatar, Text, useRoom } from '@/components/ui';
import { useStateName } from '@/hooks/intake/useStateName';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { knowsZone } from '@/i18n/intl';

const LONGEST_LARGE_NAME = 16;

export function ChartHeading({ chart: { client, intake } }: { chart: TChart }): ReactElement {
    const { t } = useTranslation();
    // It shows an age and a month but no time, so the provider's own zone will do at a pinch.
    const format = useFormat(knowsZone(client.timeZone) ? client.timeZone : undefined);
    const { isCramped } = useRoom();
    const stateName = useStateName();
    const today = format.dateOf(useNow());

    const facts = [
        intake.dateOfBirth && ageOn(intake.dateOfBirth, today),
        stateName(intake.state),
        t('clients.since', { month: format.shortMonth(client.createdAt), year: format.yearOf(client.createdAt) }),
    ];

    return (
        <View className="flex-row items-center gap-3">
            {!isCramped && <Avatar name={client.displayName} size="lg" />}
            <View className="flex-1">
                <Text
                    variant={isCramped || client.displayName.length > LONGEST_LARGE_NAME ? 'heading' : 'title'}
                    aria-level={2}
                >
                    {client.displayName}
                </Text>
                <Text variant="secondary" tone="muted">
                    {facts.filter(Boolean).join(' · ')}
                </Text>
            </View>
            <MessageButton to={client} />
        </View>
    );
}
