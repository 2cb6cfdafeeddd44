/** The program's path. Without one, it throws an error that says what to install. */
export function findChromium(): string;
