// Each browser and system also claims to be those listed after it.
const BROWSERS = { Edge: /Edg/, Firefox: /Firefox|FxiOS/, Chrome: /Chrome|CriOS/, Safari: /Safari/ };
const SYSTEMS = {
    iPhone: /iPhone/,
    iPad: /iPad/,
    Android: /Android/,
    Windows: /Windows/,
    Mac: /Mac OS/,
    ChromeOS: /CrOS/,
    Linux: /Linux/,
};

/** "Chrome · Windows" */
export function deviceName(): string | undefined {
    const names = [BROWSERS, SYSTEMS].flatMap(
        (marks) => Object.entries(marks).find(([, mark]) => mark.test(navigator.userAgent))?.[0] ?? [],
    );
    return names.join(' · ');
}
