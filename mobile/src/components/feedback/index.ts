export { Skeleton } from '@/components/ui';

export { Banner, OfflineBanner } from './Banner';
export { EmptyState } from './EmptyState';
export { ErrorState } from './ErrorState';
export { FailureNote } from './FailureNote';
export { OfflineContext } from './offlineContext';
export { Porthole } from './Porthole';
export { QueryView } from './QueryView';
export { SkeletonList } from './SkeletonList';
export { ToastViewport } from './ToastViewport';
