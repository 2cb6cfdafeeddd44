import type { IScreenSet } from './screenSet';

export const providerScreens: IScreenSet = {
    tabs: {},
    stack: {},
};
