import { createContext, use } from 'react';
import { useCSSVariable } from 'uniwind';

// Class names are spelled out because Tailwind finds them by reading the source.
export const TEXT_TONES = {
    foreground: 'text-foreground',
    muted: 'text-muted',
    accent: 'text-accent',
    success: 'text-success',
    warning: 'text-warning',
    danger: 'text-danger',
    hero: 'text-hero',
    'accent-foreground': 'text-accent-foreground',
    'danger-foreground': 'text-danger-foreground',
    'sun-foreground': 'text-sun-foreground',
    'hero-foreground': 'text-hero-foreground',
    'hero-muted': 'text-hero-muted',
};

export type TTextTone = keyof typeof TEXT_TONES;

const COLORS = [
    ...(Object.keys(TEXT_TONES) as TTextTone[]),
    'accent-soft',
    'success-soft',
    'warning-soft',
    'danger-soft',
    'background',
    'backdrop',
    'border',
    'brand',
    'field',
    'field-border',
    'hero-surf',
    'hero-wave',
    'night',
    'separator',
    'sun',
    'surface',
    'surface-secondary',
] as const;

export type TColor = (typeof COLORS)[number];

/** Each ground with the ink that keeps a contrast of 4.5 on it, in both themes. */
export const TONES = {
    accent: { ground: 'bg-accent-soft', ink: 'accent' },
    success: { ground: 'bg-success-soft', ink: 'success' },
    warning: { ground: 'bg-warning-soft', ink: 'warning' },
    danger: { ground: 'bg-danger-soft', ink: 'danger' },
    neutral: { ground: 'bg-surface-secondary', ink: 'muted' },
    sun: { ground: 'bg-sun', ink: 'sun-foreground' },
    'accent-solid': { ground: 'bg-accent', ink: 'accent-foreground' },
    'danger-solid': { ground: 'bg-danger', ink: 'danger-foreground' },
} satisfies Record<string, ILook>;

export type TTone = keyof typeof TONES;

export interface ILook {
    ground: string;
    ink: TTextTone;
}

const VARIABLES = COLORS.map((token) => `--color-${token}`);

export const PaletteContext = createContext<unknown[]>([]);

/** Reading a variable makes a browser work out styles, so the app reads them all in one place. */
export function usePalette(): unknown[] {
    return useCSSVariable(VARIABLES);
}

/** A token's value in the present theme, for what takes no class name, such as a drawing. */
export function useColor(token: TColor): string {
    return String(use(PaletteContext)[COLORS.indexOf(token)]);
}
