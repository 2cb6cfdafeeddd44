import { isSubmitted } from '@leeward/core/intake/progress';
import FileCheck from 'lucide-react-native/icons/file-check';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import IdCard from 'lucide-react-native/icons/id-card';
import Receipt from 'lucide-react-native/icons/receipt';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionLabel } from '@/components/ui';
import { useIntake } from '@/hooks/intake/useIntake';
import { useUser } from '@/hooks/useUser';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function CareRows(): ReactElement | null {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const { intakeStatus } = useUser();
    const { data: intake } = useIntake();
    if (!isSubmitted(intakeStatus)) return null;

    return (
        <>
            <SectionLabel>{t('profile.care')}</SectionLabel>
            <RowGroup>
                <ListRow
                    icon={UserRound}
                    title={t('intake.personal.name')}
                    onPress={() => navigation.navigate('PersonalDetails')}
                />
                <ListRow
                    icon={HeartHandshake}
                    title={t('intake.emergency.name')}
                    value={intake?.emergencyName}
                    onPress={() => navigation.navigate('EmergencyContact')}
                />
                <ListRow
                    icon={IdCard}
                    title={t('intake.payment.name')}
                    onPress={() => navigation.navigate('PaymentChoice')}
                />
                {intakeStatus === 'complete' && (
                    <ListRow
                        icon={Receipt}
                        title={t('payments.title')}
                        onPress={() => navigation.navigate('Payments')}
                    />
                )}
                <ListRow
                    icon={FileCheck}
                    title={t('intake.consent.title')}
                    onPress={() => navigation.navigate('AgreedTexts')}
                />
            </RowGroup>
        </>
    );
}
