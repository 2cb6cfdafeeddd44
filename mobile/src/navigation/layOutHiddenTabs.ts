/** A phone lays a screen out when it is mounted, whether it is shown or not. */
export const layOutHiddenTabs = (): void => undefined;
