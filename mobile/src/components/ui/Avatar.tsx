import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { cn } from './cn';
import { TONES, type TTone } from './colors';

const SIZES = {
    sm: { box: 'size-8.5', text: 'caption' },
    md: { box: 'size-10', text: 'secondary' },
    lg: { box: 'size-14', text: 'subheading' },
    xl: { box: 'size-30', text: 'score' },
} as const;

interface IAvatarProps {
    name: string;
    size?: keyof typeof SIZES;
    tone?: TTone;
    className?: string;
}

/** The first and last initial, without the credentials after a comma: "Maya Okafor, LCSW" gives "MO". */
export function initialsOf(name: string): string {
    const words = name.normalize().replace(/,.*/, '').split(/\s+/);
    const [first = '', ...others] = words.flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? []);
    return (first + (others.at(-1) ?? '')).toUpperCase();
}

export function Avatar({ name, size = 'md', tone = 'accent-solid', className }: IAvatarProps): ReactElement {
    const { ground, ink } = TONES[tone];
    const initials = initialsOf(name);
    return (
        <View
            aria-hidden
            className={cn('items-center justify-center rounded-full', SIZES[size].box, ground, className)}
        >
            {initials ? (
                <Text variant={SIZES[size].text} weight="semibold" tone={ink} maxFontSizeMultiplier={1}>
                    {initials}
                </Text>
            ) : (
                <Icon icon={User} color={ink} />
            )}
        </View>
    );
}
