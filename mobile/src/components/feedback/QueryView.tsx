import { type ReactNode, use } from 'react';

import { ErrorState } from './ErrorState';
import { SkeletonList } from './SkeletonList';
import { OfflineContext } from './offlineContext';

/** The part of a TanStack query's result that decides what to show. */
interface IQueryState<TData> {
    data: TData | undefined;
    isError: boolean;
    isPaused?: boolean;
    refetch: () => unknown;
}

interface IQueryViewProps<TData> {
    query: IQueryState<TData>;
    skeleton?: ReactNode;
    isEmpty?: (data: TData) => boolean;
    empty?: ReactNode;
    errorMessage?: string;
    /** For one part of a fuller screen, where a failure gets a card and not the whole page. */
    isCompact?: boolean;
    children: (data: TData) => ReactNode;
}

/** Data always wins: what is cached stays on screen when a refresh fails or the phone is offline. */
export function QueryView<TData>({
    query,
    skeleton = <SkeletonList />,
    isEmpty,
    empty,
    errorMessage,
    isCompact,
    children,
}: IQueryViewProps<TData>): ReactNode {
    const isOffline = use(OfflineContext) || query.isPaused;
    const retry = (): void => void query.refetch();

    if (query.data !== undefined) return isEmpty?.(query.data) ? empty : children(query.data);
    if (isOffline) return <ErrorState isOffline isCompact={isCompact} onRetry={retry} />;
    if (query.isError) return <ErrorState message={errorMessage} isCompact={isCompact} onRetry={retry} />;
    return skeleton;
}
