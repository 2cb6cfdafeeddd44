import type { TAppointment } from '@leeward/core/scheduling/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryView } from '@/components/feedback';

interface IUpNextProps {
    query: UseQueryResult<TAppointment[]>;
    hero: ReactElement | undefined;
}

export function UpNext({ query, hero }: IUpNextProps): ReactElement {
    return <QueryView query={query}>{() => hero}</QueryView>;
}
