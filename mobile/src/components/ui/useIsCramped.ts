import { useWindowDimensions } from 'react-native';

import { useFontScale } from './fontScale';

const COLUMN_WIDTH = 560;
const NARROWEST_ROOMY_WIDTH = 360;

/** True on a small phone or with large text, where things that stand side by side should stack or shorten. */
export function useIsCramped(): boolean {
    return Math.min(useWindowDimensions().width, COLUMN_WIDTH) / useFontScale() < NARROWEST_ROOMY_WIDTH;
}
