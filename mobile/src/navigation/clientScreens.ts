import type { IScreenSet } from './screenSet';

export const clientScreens: IScreenSet = {
    tabs: {},
    stack: {},
};
