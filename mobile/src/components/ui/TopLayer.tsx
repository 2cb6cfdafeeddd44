import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import type { IOverlayProps } from './overlayProps';

/** Lies over the whole app, and answers Android's Back. */
export function TopLayer({ label, onClose, children }: IOverlayProps): ReactElement {
    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
            {children}
        </Modal>
    );
}
