import type { TOwnIntake } from '@leeward/core/intake/schemas';
import type { ReactElement } from 'react';

import type { IWizard } from '@/hooks/intake/useWizard';

import { EditFrame, type IEditFrameProps } from './EditFrame';
import { WizardFrame } from './WizardFrame';

export interface IFormProps {
    intake: TOwnIntake;
    /** Absent when the form is opened later, from the profile. */
    wizard?: IWizard;
}

export function FormFrame({ wizard, form, ...frame }: IEditFrameProps & Pick<IFormProps, 'wizard'>): ReactElement {
    if (!wizard) return <EditFrame form={form} {...frame} />;
    return (
        <WizardFrame wizard={wizard} isSaving={form.isSaving} failure={form.failure} onNext={form.save} {...frame} />
    );
}
