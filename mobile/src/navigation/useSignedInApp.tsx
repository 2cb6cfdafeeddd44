import type { ReactElement } from 'react';

import { SignedInApp } from './SignedInApp';

/** A phone has the whole app on it already. */
export function useSignedInApp(_isWanted: boolean): ReactElement | null {
    return <SignedInApp />;
}
