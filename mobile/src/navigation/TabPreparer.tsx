import { useIsFetching } from '@tanstack/react-query';
import { startTransition, useEffect } from 'react';

import { layOutHiddenTabs } from './layOutHiddenTabs';

const PAUSE_MS = 100;

interface ITabPreparerProps {
    /** How many tabs are drawn, whether or not they were ever opened. */
    count: number;
    onChange: (count: number) => void;
}

/** Has one more tab drawn whenever nothing is being fetched. As a transition, the drawing gives way to any touch. */
export function TabPreparer({ count, onChange }: ITabPreparerProps): null {
    const isFetching = useIsFetching() > 0;

    useEffect(() => {
        if (isFetching) return;
        const timer = setTimeout(() => {
            layOutHiddenTabs();
            startTransition(() => onChange(count + 1));
        }, PAUSE_MS);
        return () => clearTimeout(timer);
    }, [isFetching, count, onChange]);

    return null;
}
