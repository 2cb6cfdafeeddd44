export function coverInSwitcher(): () => void {
    return () => undefined;
}
