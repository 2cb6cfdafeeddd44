import type { TOwnIntake } from '@leeward/core/intake/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/app';
import { QueryView } from '@/components/feedback';
import { Card, Note, Text } from '@/components/ui';
import { useConsent } from '@/hooks/intake/useIntake';
import { useFormat } from '@/hooks/useFormat';

import { WithIntake } from './WithIntake';

const TEXTS = ['telehealth', 'privacy'] as const;

function AgreedTexts({ intake: { consentVersion, consentAt } }: { intake: TOwnIntake }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const query = useConsent(consentVersion ?? undefined);

    return (
        <AppScreen title={t('intake.consent.title')}>
            {!!consentAt && (
                <Note tone="success">{t('intake.consent.agreedOn', { date: format.fullDate(consentAt) })}</Note>
            )}
            <QueryView query={query}>
                {(consent) =>
                    TEXTS.map((name) => (
                        <Card key={name} className="gap-2">
                            <Text variant="subheading" isHeading>
                                {t(`intake.consent.${name}.name`)}
                            </Text>
                            <Text selectable>{consent[name]}</Text>
                        </Card>
                    ))
                }
            </QueryView>
        </AppScreen>
    );
}

/** The very words that the client agreed to, whatever the clinic has published since. */
export function AgreedTextsScreen(): ReactElement {
    const { t } = useTranslation();
    return <WithIntake title={t('intake.consent.title')}>{(intake) => <AgreedTexts intake={intake} />}</WithIntake>;
}
