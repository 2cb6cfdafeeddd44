import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import { StoppedScreen } from '@/screens/StoppedScreen';

import { TimeZoneRow } from './TimeZoneRow';

/** Stands in for the app on a device that cannot tell the time in the profile's zone. A guess could cost a session. */
export function UnknownZoneScreen(): ReactElement {
    const { t } = useTranslation();
    const { timeZone } = useUser();

    return (
        <StoppedScreen
            title={t('account.unknownZone.title')}
            body={t('account.unknownZone.body', { zone: timeZone })}
            action={
                <RowGroup className="self-stretch">
                    <TimeZoneRow />
                </RowGroup>
            }
        />
    );
}
