import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { type TColor, useColor } from './colors';

interface ISpinnerProps {
    color?: TColor;
    size?: 'small' | 'large';
    className?: string;
}

export function Spinner({ color = 'accent', ...props }: ISpinnerProps): ReactElement {
    const { t } = useTranslation();
    return <ActivityIndicator aria-label={t('common.loading')} color={useColor(color)} {...props} />;
}
