import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { createPortal } from 'react-dom';

import { focusScreen } from '@/native/focusScreen';

import { createPile } from './createPile';
import type { IOverlayProps } from './overlayProps';

const useIsOnTop = createPile();

/**
 * The browser's own dialog holds the focus, answers Escape and gives the focus back. react-native-web's Modal does
 * so only once it is gone, and would take a tap and the focus from whatever was chosen while a sheet slid away.
 */
export function TopLayer({ label, onClose, isLeaving = false, children }: IOverlayProps): ReactElement {
    const ref = useRef<HTMLDialogElement>(null);
    const isOnTop = useIsOnTop(!isLeaving);

    useLayoutEffect(() => {
        if (isLeaving) return undefined;
        const dialog = ref.current;
        dialog?.showModal();
        return () => {
            dialog?.close();
            focusScreen();
        };
    }, [isLeaving]);

    return createPortal(
        <dialog
            ref={ref}
            aria-label={label}
            aria-hidden={!isOnTop}
            inert={isLeaving}
            onCancel={(event) => {
                event.preventDefault();
                event.stopPropagation();
                onClose();
            }}
            // A second Escape cannot be refused, but only the owner may close it.
            onClose={({ currentTarget }) => isLeaving || currentTarget.open || currentTarget.showModal()}
            className="fixed inset-0 z-50 flex size-full max-h-none max-w-none overflow-clip bg-transparent outline-none backdrop:hidden"
        >
            {children}
        </dialog>,
        document.body,
    );
}
