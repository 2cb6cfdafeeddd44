import { type ReactElement, useEffect, useState } from 'react';

let loaded: ReactElement | null = null;

/**
 * Downloads everything behind sign-in as one file, so that Welcome opens without it and no later screen needs the
 * network to open. `lazy` would hold the first screen back by the 300 ms for which React keeps a fallback up.
 */
export function useSignedInApp(isWanted: boolean): ReactElement | null {
    const [app, setApp] = useState(loaded);

    useEffect(() => {
        if (!isWanted || loaded) return;
        import('./SignedInApp').then(
            ({ SignedInApp }) => setApp((loaded ??= <SignedInApp />)),
            (error: unknown) => setApp(<Failed error={error} />),
        );
    }, [isWanted]);

    return app;
}

function Failed({ error }: { error: unknown }): never {
    throw error;
}
