import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import { createPile } from './createPile';
import type { IOverlayProps } from './overlayProps';

const useIsOnTop = createPile();

/** Holds the focus and answers Escape. A covered Modal loses its role but stays readable, so it is hidden as well. */
export function TopLayer({ label, onClose, children }: IOverlayProps): ReactElement {
    return (
        <Modal transparent aria-label={label} aria-hidden={!useIsOnTop()} onRequestClose={onClose}>
            {children}
        </Modal>
    );
}
