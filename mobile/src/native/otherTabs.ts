export function restartOtherTabs(): void {
    // A phone runs one copy of the app.
}
