import type { TChart } from '@leeward/core/charts/schemas';
import { spellPhone } from '@leeward/core/phone/phone';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDialler } from '@/components/shell/useDialler';
import { Card, Chip, IconButton, ListRow, RowGroup, SectionLabel, Text, ValueRow } from '@/components/ui';
import { useStateName } from '@/hooks/intake/useStateName';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { capitalized } from '@/i18n/format';

interface IContactProps {
    heading: string;
    name: string;
    phone: string;
    relationship?: string;
}

function Contact({ heading, name, phone, relationship }: IContactProps): ReactElement | null {
    const { t } = useTranslation();
    const { call } = useDialler();
    if (!phone) return null;

    const button = (
        <IconButton icon={Phone} tone="accent" label={t('clients.call', { name })} onPress={() => call(phone)} />
    );
    return (
        <>
            <SectionLabel>{heading}</SectionLabel>
            <RowGroup>
                <ListRow
                    title={name}
                    subtitle={[relationship, spellPhone(phone)].filter(Boolean).join(' · ')}
                    trailing={button}
                />
            </RowGroup>
        </>
    );
}

export function IntakeSection({ chart: { client, intake } }: { chart: TChart }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const now = useNow();
    const stateName = useStateName();
    const details = [
        ['dateOfBirth', intake.dateOfBirth && format.fullDate(intake.dateOfBirth)],
        ['state', stateName(intake.state)],
        ['timeZone', capitalized(format.zoneName(now, client.timeZone))],
        ['language', t(`clients.languages.${client.language}`)],
        ['payment', t(`clients.paymentModes.${intake.paymentMode}`)],
        ['consent', intake.consentAt && format.fullDate(intake.consentAt)],
    ] as const;

    return (
        <>
            {intake.reasons.length > 0 && (
                <>
                    <SectionLabel>{t('clients.reasons')}</SectionLabel>
                    <Card className="gap-3">
                        <View className="flex-row flex-wrap gap-2">
                            {intake.reasons.map((reason) => (
                                <Chip key={reason} label={t(`intake.reasonNames.${reason}`)} tone="accent" />
                            ))}
                        </View>
                        {!!intake.reasonNote && <Text selectable>{intake.reasonNote}</Text>}
                    </Card>
                </>
            )}
            <Contact heading={t('clients.contact')} name={intake.legalName} phone={intake.phone} />
            <Contact
                heading={t('clients.emergencyContact')}
                name={intake.emergencyName}
                phone={intake.emergencyPhone}
                relationship={intake.emergencyRelationship}
            />
            <SectionLabel>{t('clients.details.title')}</SectionLabel>
            <RowGroup>
                {details.map(
                    ([name, value]) =>
                        !!value && <ValueRow key={name} label={t(`clients.details.${name}`)} value={value} />,
                )}
            </RowGroup>
        </>
    );
}
