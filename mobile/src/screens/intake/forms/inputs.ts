import type { TextInputProps } from 'react-native';

export const NAME_INPUT = { autoCapitalize: 'words', autoCorrect: false } satisfies TextInputProps;
