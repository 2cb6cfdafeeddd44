import type { IStepValues, TOwnIntake } from '@leeward/core/intake/schemas';
import { STATE_CODES, US_STATES } from '@leeward/core/intake/states';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Note, Select, useValidationMessage } from '@/components/ui';
import { useStateName } from '@/hooks/intake/useStateName';

interface IStateFieldProps {
    control: Control<IStepValues['personal']>;
    intake: TOwnIntake;
    isUnserved: boolean;
}

export function StateField({ control, intake, isUnserved }: IStateFieldProps): ReactElement {
    const { t, i18n } = useTranslation();
    const messageOf = useValidationMessage();
    const nameOf = useStateName();
    const { field, fieldState } = useController({ control, name: 'state' });
    const state = nameOf(field.value);
    const options = STATE_CODES.map((value) => ({ value, label: nameOf(value), alias: US_STATES[value] })).sort(
        (one, other) => one.label.localeCompare(other.label, i18n.language),
    );

    return (
        <>
            <Select<string>
                label={t('intake.personal.state')}
                options={options}
                value={field.value}
                onChange={field.onChange}
                error={isUnserved ? t('intake.personal.unserved', { state }) : messageOf(fieldState.error)}
            />
            {isUnserved && (
                <Note icon={LifeBuoy} title={t('intake.personal.elsewhereTitle')}>
                    {t('intake.personal.elsewhere')}
                </Note>
            )}
            {intake.providerStates?.includes(field.value) === false && (
                <Note tone="warning" title={t('intake.personal.outsideLicenseTitle', { state })}>
                    {t('intake.personal.outsideLicense')}
                </Note>
            )}
        </>
    );
}
