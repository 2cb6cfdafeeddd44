import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, SectionLabel } from '@/components/ui';

import { useHoursRows } from './useHoursRows';
import { useMessageRows } from './useMessageRows';
import { useProposalRows } from './useProposalRows';

/** Each source gives its rows, the most urgent source first. With none, the section is left out. */
export function NeedsYou(): ReactElement | null {
    const { t } = useTranslation();
    const rows = [...useMessageRows(), ...useProposalRows(), ...useHoursRows()];
    if (rows.length === 0) return null;

    return (
        <>
            <SectionLabel>{t('today.needsYou')}</SectionLabel>
            <RowGroup>{rows}</RowGroup>
        </>
    );
}
