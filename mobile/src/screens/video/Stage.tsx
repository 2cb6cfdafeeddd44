import { useIsFocused } from '@react-navigation/native';
import { createContext, type ReactElement, type ReactNode, useId, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { Waves } from '@/components/shell';
import { cn, useColor } from '@/components/ui';
import { useStayDark } from '@/hooks/useAppearance';

/** The view that the room fills, against which a place in it is measured. */
export const StageContext = createContext<View | null>(null);

/** Night at the top, fading to nothing. */
function Dusk({ className }: { className: string }): ReactElement {
    const id = useId();
    const night = useColor('night');
    return (
        <View className={cn('absolute inset-x-0 top-0', className)}>
            <Svg width="100%" height="100%">
                <Defs>
                    <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
                        <Stop offset="0" stopColor={night} stopOpacity={0.9} />
                        <Stop offset="0.5" stopColor={night} stopOpacity={0.5} />
                        <Stop offset="1" stopColor={night} stopOpacity={0} />
                    </LinearGradient>
                </Defs>
                <Rect width="100%" height="100%" fill={`url(#${id})`} />
            </Svg>
        </View>
    );
}

interface IStageProps {
    pictures: ReactNode;
    /** A picture runs under the header, which then needs shade. */
    isFilled: boolean;
    children: ReactNode;
}

/** Always dark: the sea, the room's pictures on it, and the words and controls above those. */
export function Stage({ pictures, isFilled, children }: IStageProps): ReactElement {
    const { top, right, bottom, left } = useSafeAreaInsets();
    const [stage, setStage] = useState<View | null>(null);
    useStayDark(useIsFocused());

    return (
        <View ref={setStage} role="main" className="flex-1 bg-sea">
            <View aria-hidden className="pointer-events-none absolute inset-0">
                <Dusk className="h-2/3" />
                <Waves height={260} color="hero-surf" crest="shore" className="opacity-10" />
                <Waves height={190} color="night" crest="swell" className="opacity-25" />
                <View className="absolute inset-0">{pictures}</View>
                {isFilled && <Dusk className="h-56" />}
            </View>
            <View
                className="flex-1 gap-3 px-4 pb-4"
                style={{ marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left }}
            >
                <StageContext value={stage}>{children}</StageContext>
            </View>
        </View>
    );
}
