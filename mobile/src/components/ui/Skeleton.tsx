import { Skeleton as HeroSkeleton } from 'heroui-native/skeleton';
import type { ReactElement } from 'react';

import { cn } from './cn';

// Content takes a skeleton's place at once, with no cross-fade to wait for.
const ANIMATION = { entering: false, exiting: false } as const;

export function Skeleton({ className }: { className?: string }): ReactElement {
    return (
        <HeroSkeleton aria-hidden animation={ANIMATION} className={cn('h-4 rounded-tile bg-border/70', className)} />
    );
}
