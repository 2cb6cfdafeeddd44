import type { ReactElement, ReactNode } from 'react';
import { FullWindowOverlay } from 'react-native-screens';

/** iOS will not present a Modal beside another, and the crisis sheet has to open whatever else is showing. */
export function TopLayer({ children }: { children: ReactNode }): ReactElement {
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
}
