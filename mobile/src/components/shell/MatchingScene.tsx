import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Porthole } from '@/components/feedback';

import { Sailboat } from './Sailboat';

export function MatchingScene(): ReactElement {
    return (
        <View className="items-center">
            <Porthole size={188}>
                <Sailboat width={86} sail="accent" hull="brand" className="mt-12" />
            </Porthole>
        </View>
    );
}
