import type { ReactNode } from 'react';

export interface IOverlayProps {
    label: string;
    onClose: () => void;
    /** It has closed and is sliding away, so taps and the focus belong to the app again. */
    isLeaving?: boolean;
    children: ReactNode;
}
