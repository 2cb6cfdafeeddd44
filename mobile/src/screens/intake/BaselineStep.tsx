import { INSTRUMENTS, type TInstrument } from '@leeward/core/assessments/instruments';
import Check from 'lucide-react-native/icons/check';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Info from 'lucide-react-native/icons/info';
import Wind from 'lucide-react-native/icons/wind';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Questionnaire } from '@/components/assessments';
import { QueryView } from '@/components/feedback';
import { DeliveryNote } from '@/components/safety/DeliveryNote';
import { Chip, Hint, IconTile, ListRow, Note, RowGroup } from '@/components/ui';
import { useResults } from '@/hooks/assessments/useResults';
import { useSubmitIntake } from '@/hooks/intake/useIntake';
import type { IWizard } from '@/hooks/intake/useWizard';
import { useBackButton } from '@/native/useBackButton';

import { WizardFrame } from './frames/WizardFrame';

const ICONS = { PHQ9: CloudSun, GAD7: Wind };

export function BaselineStep({ wizard }: { wizard: IWizard }): ReactElement {
    const { t } = useTranslation();
    const results = useResults();
    const submitting = useSubmitIntake();
    const [opened, setOpened] = useState<TInstrument>();
    const remaining = INSTRUMENTS.filter((name) => !results.data?.some(({ instrument }) => instrument === name));
    const close = (): void => setOpened(undefined);
    useBackButton(opened && close);

    if (opened) return <Questionnaire key={opened} instrument={opened} onDone={close} onClose={close} />;

    const rowOf = (instrument: TInstrument): ReactElement => {
        const isDone = !remaining.includes(instrument);
        return (
            <ListRow
                key={instrument}
                leading={<IconTile icon={isDone ? Check : ICONS[instrument]} tone={isDone ? 'success' : 'accent'} />}
                title={t(`assessments.names.${instrument}`)}
                subtitle={isDone ? t('intake.baseline.done') : t('assessments.length')}
                aside={!isDone && <Chip label={t('intake.baseline.start')} tone="accent-solid" />}
                hasChevron={false}
                onPress={isDone ? undefined : () => setOpened(instrument)}
                className="py-4"
            />
        );
    };

    return (
        <WizardFrame
            wizard={wizard}
            isBlocked={remaining.length > 0}
            isSaving={submitting.isPending}
            failure={submitting.error?.message}
            onNext={() => submitting.mutate(undefined)}
        >
            <DeliveryNote isHiddenOnceSent />
            <QueryView query={results}>{() => <RowGroup>{INSTRUMENTS.map(rowOf)}</RowGroup>}</QueryView>
            {remaining.length === 0 && <Note tone="success">{t('intake.baseline.ready')}</Note>}
            <Hint icon={Info}>{t('intake.baseline.screening')}</Hint>
        </WizardFrame>
    );
}
