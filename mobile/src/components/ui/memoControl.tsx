import { memo, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

type TControl<TProps> = (props: TProps) => ReactElement;

/** `memo` for a control whose `onPress` is written inline: a new handler alone does not draw it again. */
export function memoControl<TProps extends { onPress: () => void }>(Control: TControl<TProps>): TControl<TProps> {
    const Memoised = memo(Control);
    return function WithLatestHandler(props) {
        const onPress = useLatestCallback(props.onPress);
        return <Memoised {...props} onPress={onPress} />;
    };
}
