import type { TChart } from '@leeward/core/charts/schemas';
import { spellPhone } from '@leeward/core/phone/phone';
import type { TAppointment } from '@leeward/core/scheduling/schemas';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionWords } from '@/components/appointments';
import { CallClinicButton } from '@/components/booking/CallClinicButton';
import { QueryView } from '@/components/feedback';
import { HeaderPill } from '@/components/shell/HeaderPill';
import { useDialler } from '@/components/shell/useDialler';
import { ListRow, Note, RowGroup, Sheet } from '@/components/ui';
import { useChart } from '@/hooks/clients/useChart';
import { useStateName } from '@/hooks/intake/useStateName';

function Contacts({ intake }: Pick<TChart, 'intake'>): ReactElement {
    const { t } = useTranslation();
    const { call } = useDialler();
    const stateName = useStateName();
    const { legalName, phone, state, emergencyName, emergencyRelationship, emergencyPhone } = intake;
    const who = [emergencyName, emergencyRelationship].filter(Boolean).join(', ');

    return (
        <RowGroup variant="panel">
            <ListRow icon={Phone} title={spellPhone(phone)} subtitle={legalName} onPress={() => call(phone)} />
            <ListRow
                icon={Users}
                title={spellPhone(emergencyPhone)}
                subtitle={t('video.safety.emergencyContact', { who })}
                onPress={() => call(emergencyPhone)}
            />
            <ListRow icon={MapPin} title={stateName(state)} subtitle={t('video.safety.state')} />
        </RowGroup>
    );
}

/** The details are fetched before they are asked for, so that they are there when the network is not. */
export function SafetyButton({ client }: Pick<TAppointment, 'client'>): ReactElement {
    const { t } = useTranslation();
    const name = useSessionWords().firstName(client);
    const chart = useChart(client.id);
    const [isOpen, setIsOpen] = useState(false);

    return (
        <>
            <HeaderPill icon={ShieldAlert} label={t('video.safety.open')} onPress={() => setIsOpen(true)} />
            <Sheet title={t('video.safety.title', { name })} isOpen={isOpen} onClose={() => setIsOpen(false)}>
                <QueryView query={chart}>
                    {(data) =>
                        data ? (
                            <Contacts intake={data.intake} />
                        ) : (
                            <Note action={<CallClinicButton />}>{t('video.safety.notYours', { name })}</Note>
                        )
                    }
                </QueryView>
                <Note tone="warning" title={t('video.safety.askTitle', { name })}>
                    {t('video.safety.askBody')}
                </Note>
            </Sheet>
        </>
    );
}
