import type { PressableProps } from 'react-native';

/** A phone presses any focused control on Space by itself. */
export const spaceKeyProps: PressableProps = {};
