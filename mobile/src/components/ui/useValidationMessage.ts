import { useTranslation } from 'react-i18next';

import { validation } from '@/i18n/en/validation';

type TValidationKey = keyof typeof validation;

interface IFieldError {
    message?: string;
    type?: string | number;
}

const isValidationKey = (message = ''): message is TValidationKey => Object.hasOwn(validation, message);

/** Words a field's error. A schema's message is a key under `validation`, and zod's own English is never shown. */
export function useValidationMessage(): (error: IFieldError | undefined) => string | undefined {
    const { t } = useTranslation();
    return (error) => {
        if (!error) return undefined;
        if (error.type === 'server') return error.message;
        if (isValidationKey(error.message)) return t(`validation.${error.message}`);
        return t(error.type === 'too_big' ? 'validation.tooLong' : 'validation.invalid');
    };
}
