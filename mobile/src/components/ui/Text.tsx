import { memo, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { cn } from './cn';
import { TEXT_TONES, type TTextTone } from './colors';
import { scalable } from './fontScale';

const VARIANTS = {
    score: { size: { fontSize: 48, lineHeight: 56 }, classes: 'font-bold tracking-[-1px]' },
    title: { size: { fontSize: 28, lineHeight: 34 }, classes: 'font-bold tracking-[-0.6px]' },
    heading: { size: { fontSize: 22, lineHeight: 28 }, classes: 'font-bold tracking-[-0.4px]' },
    subheading: { size: { fontSize: 18, lineHeight: 24 }, classes: 'font-semibold tracking-[-0.25px]' },
    body: { size: { fontSize: 16, lineHeight: 22 }, classes: 'tracking-[-0.18px]' },
    compact: { size: { fontSize: 15, lineHeight: 20 }, classes: 'tracking-[-0.18px]' },
    secondary: { size: { fontSize: 14, lineHeight: 20 }, classes: 'tracking-[-0.15px]' },
    caption: { size: { fontSize: 13, lineHeight: 18 }, classes: 'tracking-[-0.1px]' },
    label: { size: { fontSize: 12, lineHeight: 16 }, classes: 'font-semibold uppercase tracking-[0.6px]' },
    micro: { size: { fontSize: 12, lineHeight: 16 }, classes: 'tracking-[-0.1px]' },
};

export type TTextVariant = keyof typeof VARIANTS;

/** What is large already grows less, as the phones' own titles do. */
const MOST_SCALE: Partial<Record<TTextVariant, number>> = { score: 1.4, title: 1.4, heading: 1.6 };

export const lineHeightOf = (variant: TTextVariant): number => VARIANTS[variant].size.lineHeight;

const WEIGHTS = { regular: 'font-normal', medium: 'font-medium', semibold: 'font-semibold', bold: 'font-bold' };

interface ITextProps extends Omit<TextProps, 'style' | 'allowFontScaling'> {
    variant?: TTextVariant;
    tone?: TTextTone;
    weight?: keyof typeof WEIGHTS;
    isHeading?: boolean;
}

export const Text = memo(function Text({
    variant = 'body',
    tone = variant === 'label' ? 'muted' : 'foreground',
    weight,
    isHeading = variant === 'title' || variant === 'heading',
    maxFontSizeMultiplier = MOST_SCALE[variant],
    className,
    ...props
}: ITextProps): ReactElement {
    const { size, classes } = VARIANTS[variant];

    return (
        <NativeText
            {...(isHeading && { role: 'heading', 'aria-level': variant === 'title' ? 1 : 2 })}
            className={cn('web:font-sans', classes, TEXT_TONES[tone], weight && WEIGHTS[weight], className)}
            style={scalable(size, maxFontSizeMultiplier)}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            {...props}
        />
    );
});

/** Stressed words inside a Text, at its size. */
export function Strong({ tone, children }: { tone?: TTextTone; children?: ReactNode }): ReactElement {
    return <NativeText className={cn('font-semibold', TEXT_TONES[tone ?? 'foreground'])}>{children}</NativeText>;
}
