import Archive from 'lucide-react-native/icons/archive';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, RowGroup, SectionLabel } from '@/components/ui';
import { useUser } from '@/hooks/useUser';

import { DownloadRow } from './DownloadRow';

const ERASED = {
    client: [
        ['writing', NotebookPen],
        ['photos', CreditCard],
        ['appointments', CalendarX],
        ['signIn', KeyRound],
    ],
    provider: [
        ['hours', CalendarX],
        ['signIn', KeyRound],
    ],
} as const;

export function Consequences({ retentionYears }: { retentionYears: number }): ReactElement {
    const { t } = useTranslation();
    const { role } = useUser();

    return (
        <>
            <SectionLabel>{t('privacy.erased.label')}</SectionLabel>
            <RowGroup>
                {ERASED[role].map(([name, icon]) => (
                    <ListRow
                        key={name}
                        leading={<IconTile icon={icon} tone="danger" />}
                        title={t(`privacy.erased.${name}`)}
                        subtitle={t(`privacy.erased.${name}Detail`)}
                    />
                ))}
            </RowGroup>
            <SectionLabel>{t('privacy.kept.label')}</SectionLabel>
            <RowGroup>
                <ListRow
                    leading={<IconTile icon={Archive} />}
                    title={t(`privacy.kept.${role}`)}
                    subtitle={
                        role === 'client'
                            ? t('privacy.kept.clientDetail', { count: retentionYears })
                            : t('privacy.kept.providerDetail')
                    }
                />
            </RowGroup>
            {role === 'client' && (
                <RowGroup>
                    <DownloadRow />
                </RowGroup>
            )}
        </>
    );
}
