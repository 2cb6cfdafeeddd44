import { isSubmitted } from '@leeward/core/intake/progress';
import type { TOwnIntake } from '@leeward/core/intake/schemas';
import type { ReactElement } from 'react';

import { AppScreen } from '@/components/app';
import { useIntake } from '@/hooks/intake/useIntake';
import { useWizard } from '@/hooks/intake/useWizard';
import { useUser } from '@/hooks/useUser';

import { BaselineStep } from './BaselineStep';
import { MatchingScreen } from './MatchingScreen';
import { WithIntake } from './WithIntake';
import { FORMS } from './forms';

function Wizard({ intake }: { intake: TOwnIntake }): ReactElement {
    const wizard = useWizard(intake.intakeStep);
    if (!wizard) return <AppScreen />;
    if (wizard.step === 'baseline') return <BaselineStep wizard={wizard} />;

    const Form = FORMS[wizard.step];
    return <Form intake={intake} wizard={wizard} />;
}

export function IntakeScreen(): ReactElement {
    const user = useUser();
    const { data: latest = user } = useIntake();
    if (isSubmitted(latest.intakeStatus)) return <MatchingScreen />;
    return <WithIntake>{(intake) => <Wizard intake={intake} />}</WithIntake>;
}
