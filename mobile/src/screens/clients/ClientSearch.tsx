import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui';

export function ClientSearch({ value, onChange }: { value: string; onChange: (search: string) => void }): ReactElement {
    const { t } = useTranslation();
    return (
        <TextField
            label={t('clients.search')}
            placeholder={t('clients.search')}
            isLabelHidden
            icon={Search}
            inputMode="search"
            autoCorrect={false}
            value={value}
            onChangeText={onChange}
        />
    );
}
