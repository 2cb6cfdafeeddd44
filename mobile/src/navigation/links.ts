import { getStateFromPath, type InitialState, type LinkingOptions } from '@react-navigation/native';
import { addEventListener, getLinkingURL } from 'expo-linking';

import { type IScreenSet, stackOf, tabsOf } from './screenSet';
import type { TStackParams } from './types';

const START = '/app/';
const PATH_IN_LINK = /\/app\/[^#]*/;

let heldLink = getLinkingURL();

/** The link that opened the app, or that came while nobody was signed in. */
export function heldPath(): string | undefined {
    return heldLink?.match(PATH_IN_LINK)?.[0];
}

export function forgetHeldLink(): void {
    heldLink = null;
}

/** Keeps arriving links for after sign-in. Returns the function that stops. */
export function holdLinks(): () => void {
    const subscription = addEventListener('url', ({ url }) => {
        heldLink = url;
    });
    return () => subscription.remove();
}

function pathsOf(entries: [string, { path: string }][]): Record<string, string> {
    return Object.fromEntries(entries.map(([name, { path }]) => [name, path]));
}

export function linkingOf(set: IScreenSet): LinkingOptions<TStackParams> {
    const tabs = tabsOf(set);
    const screens = { ...(tabs.length > 0 && { Tabs: { screens: pathsOf(tabs) } }), ...pathsOf(stackOf(set)) };
    const [initialRouteName] = Object.keys(screens) as (keyof TStackParams)[];
    return { prefixes: ['leeward://'], config: { path: 'app', initialRouteName, screens } };
}

/** A path that leads nowhere for this user, or that a mail program has mangled, opens their first screen. */
export function stateAt({ config }: LinkingOptions<TStackParams>, path = START): InitialState | undefined {
    const start = getStateFromPath(START, config);
    try {
        return getStateFromPath(path, config) ?? start;
    } catch {
        return start;
    }
}
