import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface IPictureProps {
    uri: string;
    label: string;
    fit?: 'cover' | 'contain';
}

/** Fills its parent, and leaves no copy in any cache. */
export function Picture({ uri, label, fit = 'cover' }: IPictureProps): ReactElement {
    return (
        <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            contentFit={fit}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
        />
    );
}
