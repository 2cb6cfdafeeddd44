import { MAXIMUM_AGE } from '@leeward/core/intake/age';
import type { IStepValues } from '@leeward/core/intake/schemas';
import type { TValidationKey } from '@leeward/core/text/validation';
import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useValidationMessage } from '@/components/ui';
import { DateField } from '@/components/ui/DateField';
import { newYearsDayBefore } from '@/i18n/calendarDates';
import { BIRTH_DATE_AUTOFILL } from '@/native/autofill';

/** Starts the picker within a short scroll of most people's year. */
const TYPICAL_AGE = 35;

interface IBirthDateFieldProps {
    control: Control<IStepValues['personal']>;
    today: string;
    fault: TValidationKey | null;
}

export function BirthDateField({ control, today, fault }: IBirthDateFieldProps): ReactElement {
    const { t } = useTranslation();
    const messageOf = useValidationMessage();

    return (
        <Controller
            control={control}
            name="dateOfBirth"
            render={({ field: { value, onChange, onBlur, ref }, fieldState }) => (
                <DateField
                    {...{ value, onChange, onBlur, ref }}
                    label={t('intake.personal.dateOfBirth')}
                    autoComplete={BIRTH_DATE_AUTOFILL}
                    minDate={newYearsDayBefore(today, MAXIMUM_AGE)}
                    maxDate={today}
                    startDate={newYearsDayBefore(today, TYPICAL_AGE)}
                    error={fault ? t(`validation.${fault}`) : messageOf(fieldState.error)}
                    hint={fault === 'underAge' ? t('intake.personal.underAgeHelp') : undefined}
                />
            )}
        />
    );
}
