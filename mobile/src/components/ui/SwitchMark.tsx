import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { useColor } from './colors';

/** The phone's own switch, as a picture: the row around it is the control. */
export function SwitchMark({ isOn }: { isOn: boolean }): ReactElement {
    const track = { true: useColor('accent'), false: useColor('field-border') };
    const thumb = useColor('hero-foreground');
    return (
        <View aria-hidden pointerEvents="none">
            <Switch value={isOn} trackColor={track} ios_backgroundColor={track.false} thumbColor={thumb} />
        </View>
    );
}
