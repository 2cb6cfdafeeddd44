import type { ReactNode } from 'react';

export interface IOverlayProps {
    label: string;
    onClose: () => void;
    children: ReactNode;
}
