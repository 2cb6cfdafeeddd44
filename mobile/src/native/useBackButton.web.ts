export function useBackButton(): void {
    // A browser's back button belongs to its history.
}
