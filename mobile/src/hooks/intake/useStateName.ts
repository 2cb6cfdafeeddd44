import { isStateCode } from '@leeward/core/intake/states';
import { useTranslation } from 'react-i18next';

export function useStateName(): (code: string) => string {
    const { t } = useTranslation();
    return (code) => (isStateCode(code) ? t(`usStates.${code}`) : code);
}
