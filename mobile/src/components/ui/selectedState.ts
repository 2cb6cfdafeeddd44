import type { AccessibilityState } from 'react-native';

interface ISelectedState {
    accessibilityState: AccessibilityState;
    'aria-pressed'?: boolean;
}

/** Marks a button as chosen. Phones call that "selected", while ARIA lets a button only be "pressed". */
export function selectedState(isSelected: boolean | undefined): ISelectedState {
    return { accessibilityState: { selected: isSelected }, 'aria-pressed': isSelected };
}
