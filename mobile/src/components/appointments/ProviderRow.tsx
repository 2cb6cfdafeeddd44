import type { TProviderSummary } from '@leeward/core/accounts/schemas';
import type { ReactElement, ReactNode } from 'react';

import { Avatar, ListRow } from '@/components/ui';

import { useSessionWords } from './useSessionWords';

interface IProviderRowProps {
    provider: TProviderSummary;
    subtitle: string;
    trailing?: ReactNode;
    /** Lines the name up with a row that is led by a DateTile. */
    isIndented?: boolean;
}

export function ProviderRow({ provider, isIndented, ...row }: IProviderRowProps): ReactElement {
    const avatar = <Avatar name={provider.displayName} tone="sun" className={isIndented ? 'mx-1.5' : undefined} />;
    return <ListRow leading={avatar} title={useSessionWords().providerName(provider)} {...row} />;
}
