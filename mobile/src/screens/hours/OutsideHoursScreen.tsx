import type { TAppointment } from '@leeward/core/scheduling/schemas';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppScreen } from '@/components/app';
import { EmptyState, QueryView } from '@/components/feedback';
import { Button, Checkbox, IconButton, RowGroup, Text } from '@/components/ui';
import { useHours } from '@/hooks/hours/useHours';
import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/hooks/useIsOffline';
import { capitalized } from '@/i18n/format';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { CancelSessionsSheet } from '@/screens/provider/CancelSessionsSheet';

interface ISessionChoiceProps {
    appointment: TAppointment;
    isChecked: boolean;
    onChange: (isChecked: boolean) => void;
}

function SessionChoice({ appointment: { id, client, startAt }, ...checkbox }: ISessionChoiceProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const when = useFormat().dayAndTime(startAt);
    return (
        <View className="flex-row items-center">
            <Checkbox label={client.displayName} description={capitalized(when)} className="flex-1" {...checkbox} />
            <IconButton
                icon={ChevronRight}
                color="muted"
                label={t('hours.outside.open', { name: client.displayName, when })}
                onPress={() => navigation.navigate('Appointment', { id })}
                className="-mr-3"
            />
        </View>
    );
}

export function OutsideHoursScreen(): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const isOffline = useIsOffline();
    const query = useHours();
    const [checkedIds, setCheckedIds] = useState<string[]>([]);
    const [isCancelling, setIsCancelling] = useState(false);
    const outside = query.data?.outside ?? [];
    const checked = outside.filter(({ id }) => checkedIds.includes(id));
    // The sheet follows the live list, so a session that its client has just moved is not cancelled with the rest.
    if (isCancelling && checked.length === 0) setIsCancelling(false);

    const footer =
        checked.length > 0 ? (
            <Button
                variant="danger-soft"
                label={t('provider.cancel.confirm', { count: checked.length })}
                isDisabled={isOffline}
                onPress={() => setIsCancelling(true)}
            />
        ) : (
            <Button variant="soft" label={t('common.done')} onPress={() => navigation.goBack()} />
        );

    return (
        <AppScreen title={t('hours.outside.title')} footer={footer} onRefresh={query.refetch}>
            <QueryView
                query={query}
                isEmpty={() => outside.length === 0}
                empty={
                    <EmptyState
                        icon={CalendarCheck}
                        title={t('hours.outside.emptyTitle')}
                        body={t('hours.outside.emptyBody')}
                    />
                }
            >
                {() => (
                    <>
                        <Text tone="muted" className="px-1">
                            {t('hours.outside.intro')}
                        </Text>
                        <RowGroup>
                            {outside.length > 1 && (
                                <Checkbox
                                    label={t('hours.outside.selectAll')}
                                    isChecked={checked.length === outside.length}
                                    onChange={(isChecked) =>
                                        setCheckedIds(isChecked ? outside.map(({ id }) => id) : [])
                                    }
                                />
                            )}
                            {outside.map((appointment) => (
                                <SessionChoice
                                    key={appointment.id}
                                    appointment={appointment}
                                    isChecked={checked.includes(appointment)}
                                    onChange={(isChecked) =>
                                        setCheckedIds((ids) =>
                                            isChecked
                                                ? [...ids, appointment.id]
                                                : ids.filter((id) => id !== appointment.id),
                                        )
                                    }
                                />
                            ))}
                        </RowGroup>
                    </>
                )}
            </QueryView>
            <CancelSessionsSheet appointments={checked} isOpen={isCancelling} onClose={() => setIsCancelling(false)} />
        </AppScreen>
    );
}
