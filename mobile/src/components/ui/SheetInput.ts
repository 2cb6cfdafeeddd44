import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { TextInput } from 'react-native';

/** Tells its sheet to rise above the keyboard. It forwards its ref to a TextInput, though its types say otherwise. */
export const SheetInput = BottomSheetTextInput as unknown as typeof TextInput;
