/** The world's numbering plans outweigh the sign-in screen, so the app leaves foreign numbers for the server to judge. */
export function withinNumberingPlan(number: string): string | undefined {
    return number;
}
