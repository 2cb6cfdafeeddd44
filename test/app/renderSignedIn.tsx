import type { TUser } from '@leeward/core/accounts/schemas';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { RenderResult } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';

import { useClockStore } from '@/stores/clockStore';
import { setOffline } from '@/stores/connectionStore';

import { aClient, signInAs } from './people';
import { renderScreen } from './renderScreen';

export { fakeApi, noReply, refusal } from './fakeApi';
export { aClient, aProvider } from './people';

interface ISignedInOptions {
    user?: TUser;
    params?: object;
    isOffline?: boolean;
    /** The server's time, as an instant. */
    now?: string;
}

/** Renders a screen for a signed-in user, with its `route` and `navigation`. */
export async function renderSignedIn(
    Subject: ComponentType<{ route: unknown; navigation: unknown }>,
    { user = aClient(), params, isOffline = false, now }: ISignedInOptions = {},
): Promise<RenderResult> {
    await signInAs(user);
    setOffline(isOffline);
    useClockStore.setState({ offset: now ? Date.parse(now) - Date.now() : 0 });

    function Routed(): ReactElement {
        return <Subject route={useRoute()} navigation={useNavigation()} />;
    }
    return renderScreen(<Routed />, { isOffline, params });
}
