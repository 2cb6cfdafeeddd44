import type { TUser } from '@leeward/core/accounts/schemas';
import { useState } from 'react';

import { signedInUser, useSessionStore } from '@/stores/sessionStore';

/** For signed-in screens only. */
export function useUser(): TUser {
    // A sheet can be drawn once more after sign-out, while it closes.
    const [userAtMount] = useState(signedInUser);
    return useSessionStore(({ user }) => user) ?? userAtMount;
}
