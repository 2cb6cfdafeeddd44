import { spellPhone } from '@leeward/core/phone/phone';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialler } from '@/components/shell/useDialler';
import { Button } from '@/components/ui';
import { useClinic } from '@/hooks/useClinic';

export function CallClinicButton(): ReactElement | null {
    const { t } = useTranslation();
    const { call } = useDialler();
    const phone = useClinic().data?.phone;
    if (!phone) return null;
    return (
        <Button
            label={t('booking.call', { number: spellPhone(phone) })}
            icon={Phone}
            variant="outline"
            size="sm"
            onPress={() => call(phone)}
        />
    );
}
