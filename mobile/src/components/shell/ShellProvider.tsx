import { createContext, type ReactElement, type ReactNode, useMemo } from 'react';

import { OfflineContext } from '@/components/feedback';

interface IHeaderExtras {
    accountButton?: ReactNode;
    /** Whether headers offer Get help now. They do for everyone but a provider. */
    hasHelp?: boolean;
}

export const HeaderExtrasContext = createContext<IHeaderExtras>({});

interface IShellProviderProps extends IHeaderExtras {
    isOffline: boolean;
    children: ReactNode;
}

/** Tells the shell the little that it needs of the session and the connection. */
export function ShellProvider({ isOffline, accountButton, hasHelp, children }: IShellProviderProps): ReactElement {
    const extras = useMemo(() => ({ accountButton, hasHelp }), [accountButton, hasHelp]);
    return (
        <OfflineContext value={isOffline}>
            <HeaderExtrasContext value={extras}>{children}</HeaderExtrasContext>
        </OfflineContext>
    );
}
