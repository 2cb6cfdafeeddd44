import Globe from 'lucide-react-native/icons/globe';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useNow } from '@/hooks/useNow';
import { useUpdateProfile } from '@/hooks/useUpdateProfile';
import { useUser } from '@/hooks/useUser';
import { capitalized } from '@/i18n/format';
import { knowsZone } from '@/i18n/intl';
import { phoneTimeZone } from '@/native/phoneTimeZone';
import { toast } from '@/stores/toastStore';

import { ConfirmDialog } from './ConfirmDialog';
import { OptionRow } from './OptionRow';

/** Every set of clocks in the states and territories. Someone abroad is offered their device's zone too. */
const US_ZONES = [
    'America/New_York',
    'America/Chicago',
    'America/Denver',
    'America/Phoenix',
    'America/Los_Angeles',
    'America/Anchorage',
    'America/Adak',
    'Pacific/Honolulu',
    'America/Puerto_Rico',
    'Pacific/Guam',
    'Pacific/Pago_Pago',
];

const placeOf = (zone: string): string => zone.replace(/.*\//, '').replaceAll('_', ' ');

export function TimeZoneRow(): ReactElement {
    const { t } = useTranslation();
    const { role, timeZone } = useUser();
    const format = useFormat();
    const now = useNow();
    const isOffline = useIsOffline();
    const update = useUpdateProfile();
    const [unconfirmed, setUnconfirmed] = useState<string | null>(null);

    const zones = new Set([...US_ZONES, phoneTimeZone() ?? timeZone, timeZone]);
    const options = [...zones].filter(knowsZone).map((zone) => ({
        value: zone,
        label: capitalized(format.zoneName(now, zone)),
        description: placeOf(zone),
    }));

    const choose = (zone: string): void => {
        if (zone === timeZone) return;
        if (role === 'provider') setUnconfirmed(zone);
        else update.mutate({ timeZone: zone }, { onError: ({ message }) => toast.error(message) });
    };

    return (
        <>
            <OptionRow
                icon={Globe}
                title={t('account.timeZone')}
                options={options}
                value={timeZone}
                shortLabel={
                    knowsZone(timeZone) ? `${placeOf(timeZone)} (${format.zoneAbbreviation(now)})` : t('common.choose')
                }
                isDisabled={isOffline}
                onChange={choose}
            />
            {unconfirmed !== null && (
                <ConfirmDialog
                    icon={Globe}
                    title={t('profile.zoneQuestion', { zone: format.zoneName(now, unconfirmed) })}
                    body={t('account.zoneOffer.hoursFollow')}
                    confirmLabel={t('profile.switchZone')}
                    change={update}
                    variables={{ timeZone: unconfirmed }}
                    onClose={() => setUnconfirmed(null)}
                />
            )}
        </>
    );
}
