import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconTile, Note, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useNow } from '@/hooks/useNow';
import { useUpdateProfile } from '@/hooks/useUpdateProfile';
import { useUser } from '@/hooks/useUser';
import { useZoneOffer } from '@/hooks/useZoneOffer';

/** Offers to show times in the phone's zone, when that is not the profile's. */
export function TimeZoneOffer(): ReactElement | null {
    const { t } = useTranslation();
    const { role } = useUser();
    const offer = useZoneOffer();
    const profile = useFormat();
    const phone = useFormat(offer?.phoneZone);
    const now = useNow();
    const isOffline = useIsOffline();
    const update = useUpdateProfile();
    if (!offer) return null;

    return (
        <Card className="gap-3">
            <View className="flex-row gap-3">
                <IconTile icon={Globe} />
                <View className="flex-1 gap-1">
                    <Text weight="semibold">{t('account.zoneOffer.title')}</Text>
                    <Text variant="secondary" tone="muted">
                        {t('account.zoneOffer.body', { phone: phone.zoneName(now), profile: profile.zoneName(now) })}
                    </Text>
                    {role === 'provider' && (
                        <Text variant="secondary" tone="muted">
                            {t('account.zoneOffer.hoursFollow')}
                        </Text>
                    )}
                </View>
            </View>
            {update.error && <Note tone="danger">{update.error.message}</Note>}
            <View className="flex-row flex-wrap gap-2">
                <Button
                    label={t('account.zoneOffer.keep', { zone: profile.zoneAbbreviation(now) })}
                    variant="outline"
                    size="sm"
                    onPress={offer.decline}
                    className="grow"
                />
                <Button
                    label={t('account.zoneOffer.switch', { zone: phone.zoneAbbreviation(now) })}
                    variant="soft"
                    size="sm"
                    isBusy={update.isPending}
                    isDisabled={isOffline}
                    onPress={() => update.mutate({ timeZone: offer.phoneZone })}
                    className="grow"
                />
            </View>
        </Card>
    );
}
