import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

interface ITopLayerProps {
    label: string;
    onClose: () => void;
    children: ReactNode;
}

/** Lies over the whole app. It answers Android's Back, and in a browser holds the focus and answers Escape. */
export function TopLayer({ label, onClose, children }: ITopLayerProps): ReactElement {
    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
            {children}
        </Modal>
    );
}
