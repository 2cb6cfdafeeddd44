import { useWindowDimensions } from 'react-native';

const NARROWEST_ROOMY_WIDTH = 360;

/** True on a small phone or with large text, where things that stand side by side should stack or shorten. */
export function useIsCramped(): boolean {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < NARROWEST_ROOMY_WIDTH;
}
