import type { TChart } from '@leeward/core/charts/schemas';
import Flag from 'lucide-react-native/icons/flag';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSessionWords } from '@/components/appointments';
import { FailureNote } from '@/components/feedback';
import { useDialler } from '@/components/shell/useDialler';
import { Button, Card, Dialog } from '@/components/ui';
import { useAcknowledgeFlags } from '@/hooks/clients/useFlags';
import { useIsOffline } from '@/hooks/useIsOffline';
import { toast } from '@/stores/toastStore';

import { FlagDetails } from './FlagDetails';

interface IFlagCardProps {
    chart: TChart;
    onOpenResult: (id: string) => void;
}

/** The client's open flags, with what to do about them. */
export function FlagCard({ chart: { client, intake, flags, results }, onOpenResult }: IFlagCardProps): ReactElement {
    const { t } = useTranslation();
    const { call } = useDialler();
    const isOffline = useIsOffline();
    const acknowledge = useAcknowledgeFlags();
    const name = useSessionWords().firstName(client);
    // Fixed as the dialog opens, so that a flag which arrives behind it is not acknowledged unseen.
    const [seenIds, setSeenIds] = useState<string[]>([]);
    const open = flags.filter(({ acknowledgement }) => !acknowledgement);

    const close = (): void => {
        setSeenIds([]);
        acknowledge.reset();
    };
    const confirm = (): void =>
        acknowledge.mutate(seenIds, {
            onSuccess() {
                setSeenIds([]);
                toast.success(t('safety.acknowledged'));
            },
        });

    return (
        <>
            {open.length > 0 && (
                <Card tone="danger" className="gap-3">
                    {open.map((flag) => (
                        <FlagDetails key={flag.id} flag={flag} results={results} onOpenResult={onOpenResult} />
                    ))}
                    <View className="flex-row flex-wrap gap-2">
                        {!!intake.phone && (
                            <Button
                                label={t('clients.call', { name })}
                                icon={Phone}
                                variant="danger"
                                size="sm"
                                onPress={() => call(intake.phone)}
                                className="grow"
                            />
                        )}
                        <Button
                            label={t('safety.acknowledge')}
                            variant="outline"
                            size="sm"
                            onPress={() => setSeenIds(open.map(({ id }) => id))}
                            className="grow"
                        />
                    </View>
                </Card>
            )}
            <Dialog
                isOpen={seenIds.length > 0}
                onClose={close}
                icon={Flag}
                title={t('safety.acknowledgeTitle', { name })}
                body={t('safety.acknowledgeBody')}
                actions={
                    <>
                        <Button
                            label={t('safety.acknowledgeConfirm')}
                            isBusy={acknowledge.isPending}
                            isDisabled={isOffline}
                            onPress={confirm}
                        />
                        <Button label={t('safety.keepOpen')} variant="outline" onPress={close} />
                    </>
                }
            >
                <FailureNote error={acknowledge.error} />
            </Dialog>
        </>
    );
}
