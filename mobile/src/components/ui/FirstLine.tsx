import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { lineHeightOf, type TTextVariant } from './Text';
import { useRoom } from './room';

/** Keeps a mark level with the first line of the text beside it, however large that text is. */
export function FirstLine({ of = 'secondary', children }: { of?: TTextVariant; children: ReactNode }): ReactElement {
    return (
        <View className="justify-center" style={{ height: lineHeightOf(of) * useRoom().fontScale }}>
            {children}
        </View>
    );
}
