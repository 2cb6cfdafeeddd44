import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import type { ReactElement, ReactNode } from 'react';

import { AboveOverlaysContext } from './Overlay';

const CONFIG = { devInfo: { stylingPrinciples: false } };

interface IKitProviderProps {
    /** Drawn over the app, and again over each open sheet or dialog. */
    topmost: ReactNode;
    children: ReactNode;
}

export function KitProvider({ topmost, children }: IKitProviderProps): ReactElement {
    return (
        <HeroUINativeProviderRaw config={CONFIG}>
            {topmost}
            <AboveOverlaysContext value={topmost}>{children}</AboveOverlaysContext>
        </HeroUINativeProviderRaw>
    );
}
