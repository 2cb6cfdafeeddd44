import { INSTRUMENTS } from '@leeward/core/assessments/instruments';
import type { ReactElement } from 'react';

import { Questionnaire } from '@/components/assessments';
import type { TScreenProps } from '@/navigation/types';

export function QuestionnaireScreen({ route, navigation }: TScreenProps<'Questionnaire'>): ReactElement {
    // A link can hold anything.
    const instrument = INSTRUMENTS.find((each) => each === route.params.instrument.toUpperCase()) ?? 'PHQ9';
    return (
        <Questionnaire
            instrument={instrument}
            onDone={({ id }) => navigation.popTo('Result', { id })}
            onClose={() => navigation.goBack()}
        />
    );
}
