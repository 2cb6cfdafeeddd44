import { type ReactElement, useEffect } from 'react';
import { create } from 'zustand';

import { AccountSheet } from './AccountSheet';
import { LogOutDialog } from './LogOutDialog';

const useShown = create<'sheet' | 'logOut' | 'nothing'>(() => 'nothing');

export const openAccountMenu = (): void => useShown.setState('sheet');
const close = (): void => useShown.setState('nothing');

/** Lives apart from its button, which goes with the header when a screen that was loading is replaced. */
export function AccountMenu(): ReactElement {
    const shown = useShown();
    useEffect(() => close, []);

    return (
        <>
            <AccountSheet isOpen={shown === 'sheet'} onClose={close} onLogOut={() => useShown.setState('logOut')} />
            <LogOutDialog isOpen={shown === 'logOut'} onClose={close} />
        </>
    );
}
