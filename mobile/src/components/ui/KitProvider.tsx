import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import type { ReactElement, ReactNode } from 'react';

import { AboveOverlaysContext } from './Overlay';
import { PaletteContext, usePalette } from './colors';
import { RoomContext, useMeasuredRoom } from './room';

const CONFIG = { devInfo: { stylingPrinciples: false } };

interface IKitProviderProps {
    /** Drawn over the app, and again over each open sheet or dialog. */
    topmost: ReactNode;
    children: ReactNode;
}

export function KitProvider({ topmost, children }: IKitProviderProps): ReactElement {
    const palette = usePalette();
    const room = useMeasuredRoom();
    return (
        <HeroUINativeProviderRaw config={CONFIG}>
            <PaletteContext value={palette}>
                <RoomContext value={room}>
                    {topmost}
                    <AboveOverlaysContext value={topmost}>{children}</AboveOverlaysContext>
                </RoomContext>
            </PaletteContext>
        </HeroUINativeProviderRaw>
    );
}
