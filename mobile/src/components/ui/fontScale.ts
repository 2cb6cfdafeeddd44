import { type TextStyle, useWindowDimensions } from 'react-native';

export interface ITypeSize {
    fontSize: number;
    lineHeight: number;
}

/** How many times larger than usual the user has asked text to be. */
export function useFontScale(): number {
    return useWindowDimensions().fontScale;
}

/** A phone enlarges text by itself. */
export function scalable(size: ITypeSize, _mostScale?: number | null): TextStyle {
    return size;
}
