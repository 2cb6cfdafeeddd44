import type { IFrame } from '@leeward/core/video/bridge';
import { type ReactElement, type ReactNode, use, useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { cn } from '@/components/ui';
import type { IRoom } from '@/hooks/video/useVideoRoom';
import { OwnAvatar } from '@/screens/account/OwnAvatar';

import { StageContext } from './Stage';

interface ISelfViewProps {
    room: IRoom;
    avatarSize: 'sm' | 'lg' | 'xl';
    children?: ReactNode;
    className: string;
}

/** A window in the app's layout, behind which the room is told to put the preview. */
export function SelfView({ room, avatarSize, children, className }: ISelfViewProps): ReactElement {
    const { port, devices, isCapturing } = room;
    const stage = use(StageContext);
    const view = useRef<View>(null);
    const [frame, setFrame] = useState<IFrame>();

    const measure = (): void => {
        if (!stage) return;
        view.current?.measureLayout(stage, (left, top, width, height) => {
            const measured = { left, top, width, height };
            setFrame((last) => (shallow(last, measured) ? last : measured));
        });
    };
    // A view that only moves gets no onLayout, so it is also measured after each drawing, and each turn of the phone.
    useWindowDimensions();
    useEffect(measure);
    useEffect(() => {
        if (frame) port?.placePreview(frame);
    }, [port, frame]);

    const isShown = isCapturing && devices.camera === 'on';
    return (
        <View
            ref={view}
            onLayout={measure}
            className={cn(
                'items-center justify-center overflow-hidden rounded-panel border border-hero-foreground/25',
                !isShown && 'bg-surface',
                className,
            )}
        >
            {!isShown && <OwnAvatar size={avatarSize} />}
            {children}
        </View>
    );
}
