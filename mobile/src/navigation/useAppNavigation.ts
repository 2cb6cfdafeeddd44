import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { TStackParams } from './types';

type TAppNavigation = NativeStackNavigationProp<TStackParams>;

export function useAppNavigation(): TAppNavigation {
    return useNavigation<TAppNavigation>();
}
