/** A phone presses any focused control on Space, and moves the focus on the arrows, by itself. */

import type { PressableProps } from 'react-native';

export const keyProps: PressableProps = {};

export const reachedByArrowsOnly: PressableProps = {};
