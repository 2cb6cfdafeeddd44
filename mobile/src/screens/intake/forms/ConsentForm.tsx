import type { TConsent } from '@leeward/core/clinic/schemas';
import { agreementSchema } from '@leeward/core/intake/schemas';
import FileCheck from 'lucide-react-native/icons/file-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/app';
import { QueryView } from '@/components/feedback';
import { Hint, Note } from '@/components/ui';
import { useConsent } from '@/hooks/intake/useIntake';
import { useIntakeForm } from '@/hooks/intake/useIntakeForm';
import { FormFrame, type IFormProps } from '@/screens/intake/frames/FormFrame';
import { WizardFrame } from '@/screens/intake/frames/WizardFrame';

import { ConsentText } from './ConsentText';

function Agreement({ intake, wizard, consent }: IFormProps & { consent: TConsent }): ReactElement {
    const { t } = useTranslation();
    const { version } = consent;
    const hasAgreed = intake.consentVersion === version;
    // A tick holds only for the words that it was put under.
    const [isOutdated] = useState((wizard?.drafts.consent?.version ?? intake.consentVersion ?? version) !== version);
    const { control, ...form } = useIntakeForm({
        step: 'consent',
        schema: agreementSchema,
        saved: { telehealth: hasAgreed, privacy: hasAgreed, version },
        wizard: wizard && isOutdated ? { ...wizard, drafts: {} } : wizard,
    });

    return (
        <FormFrame form={form} wizard={wizard}>
            {isOutdated && <Note tone="warning">{t('intake.consent.changed')}</Note>}
            <ConsentText control={control} name="telehealth" text={consent.telehealth} />
            <ConsentText control={control} name="privacy" text={consent.privacy} />
            <Hint icon={FileCheck}>{t('intake.consent.recorded')}</Hint>
        </FormFrame>
    );
}

export function ConsentForm(props: IFormProps): ReactElement {
    const { t } = useTranslation();
    const query = useConsent();
    const formFor = (consent: TConsent): ReactElement => (
        <Agreement key={consent.version} consent={consent} {...props} />
    );
    if (query.data) return formFor(query.data);

    const waiting = <QueryView query={query}>{formFor}</QueryView>;
    if (props.wizard) return <WizardFrame wizard={props.wizard}>{waiting}</WizardFrame>;
    return <AppScreen title={t('intake.consent.name')}>{waiting}</AppScreen>;
}
