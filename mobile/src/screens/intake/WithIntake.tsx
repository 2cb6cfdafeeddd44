import type { TOwnIntake } from '@leeward/core/intake/schemas';
import type { ReactElement } from 'react';

import { AppScreen } from '@/components/app';
import { QueryView } from '@/components/feedback';
import { useIntake } from '@/hooks/intake/useIntake';

interface IWithIntakeProps {
    title?: string;
    /** Draws a whole screen. */
    children: (intake: TOwnIntake) => ReactElement;
}

/** A screen that is loading, failed or offline, until the intake is there. */
export function WithIntake({ title, children }: IWithIntakeProps): ReactElement {
    const query = useIntake();
    if (query.data) return children(query.data);
    return (
        <AppScreen title={title}>
            <QueryView query={query}>{children}</QueryView>
        </AppScreen>
    );
}
