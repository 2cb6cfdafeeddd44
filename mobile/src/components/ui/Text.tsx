import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { cn } from './cn';
import { TEXT_TONES, type TTextTone } from './colors';

const VARIANTS = {
    score: 'text-[48px] leading-[56px] font-bold tracking-[-1px]',
    title: 'text-[28px] leading-[34px] font-bold tracking-[-0.6px]',
    heading: 'text-[22px] leading-[28px] font-bold tracking-[-0.4px]',
    subheading: 'text-[18px] leading-[24px] font-semibold tracking-[-0.25px]',
    body: 'text-[16px] leading-[22px] tracking-[-0.18px]',
    secondary: 'text-[14px] leading-[20px] tracking-[-0.15px]',
    caption: 'text-[13px] leading-[18px] tracking-[-0.1px]',
    label: 'text-[12px] leading-[16px] font-semibold uppercase tracking-[0.6px]',
    micro: 'text-[12px] leading-[16px] tracking-[-0.1px]',
};

const WEIGHTS = { regular: 'font-normal', medium: 'font-medium', semibold: 'font-semibold', bold: 'font-bold' };

export interface ITextProps extends TextProps {
    variant?: keyof typeof VARIANTS;
    tone?: TTextTone;
    weight?: keyof typeof WEIGHTS;
    isHeading?: boolean;
}

export function Text({
    variant = 'body',
    tone = variant === 'label' ? 'muted' : 'foreground',
    weight,
    isHeading = variant === 'title' || variant === 'heading',
    className,
    ...props
}: ITextProps): ReactElement {
    return (
        <NativeText
            {...(isHeading && { role: 'heading', 'aria-level': variant === 'title' ? 1 : 2 })}
            className={cn('web:font-sans', VARIANTS[variant], TEXT_TONES[tone], weight && WEIGHTS[weight], className)}
            {...props}
        />
    );
}

/** Stressed words inside a Text, at its size. */
export function Strong({ tone, children }: { tone?: TTextTone; children?: ReactNode }): ReactElement {
    return <NativeText className={cn('font-semibold', TEXT_TONES[tone ?? 'foreground'])}>{children}</NativeText>;
}
