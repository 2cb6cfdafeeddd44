import type { ReactElement } from 'react';

import { Icon, type TIcon } from './Icon';
import { cn } from './cn';
import { TONES, type TTone } from './colors';

interface IIconTileProps {
    icon: TIcon;
    tone?: TTone;
    size?: 'md' | 'lg';
    isRound?: boolean;
    className?: string;
}

export function IconTile({ icon, tone = 'accent', size = 'md', isRound, className }: IIconTileProps): ReactElement {
    const { ground, ink } = TONES[tone];
    const isLarge = size === 'lg';
    return (
        <Icon
            icon={icon}
            color={ink}
            size={isLarge ? 28 : 20}
            className={cn(
                'items-center justify-center',
                isLarge ? 'size-14 rounded-panel' : 'size-10 rounded-tile',
                isRound && 'rounded-full',
                ground,
                className,
            )}
        />
    );
}
