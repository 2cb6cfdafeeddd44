import { toIso } from '@leeward/core/time/units';
import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog, ListRow, Spinner } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useDownloadMyData } from '@/hooks/usePrivacy';
import { serverNow } from '@/stores/clockStore';
import { toast } from '@/stores/toastStore';

export function DownloadRow(): ReactElement {
    const { t } = useTranslation();
    const isOffline = useIsOffline();
    const download = useDownloadMyData();
    const [isAsking, setIsAsking] = useState(false);

    const start = (): void => {
        // The phone's folder picker would open beneath the dialog.
        setIsAsking(false);
        download.mutate(`leeward-${toIso(serverNow()).slice(0, 19).replaceAll(':', '')}.zip`, {
            onSuccess: (isSaved) => isSaved && toast.success(t('privacy.download.saved')),
            onError: ({ message }) => toast.error(message),
        });
    };

    return (
        <>
            <ListRow
                icon={Download}
                title={t('privacy.download.title')}
                trailing={download.isPending && <Spinner />}
                isDisabled={isOffline || download.isPending}
                onPress={() => setIsAsking(true)}
            />
            <Dialog
                isOpen={isAsking}
                onClose={() => setIsAsking(false)}
                icon={Download}
                title={t('privacy.download.title')}
                body={t('privacy.download.body')}
                actions={
                    <>
                        <Button label={t('privacy.download.action')} onPress={start} />
                        <Button label={t('common.cancel')} variant="outline" onPress={() => setIsAsking(false)} />
                    </>
                }
            />
        </>
    );
}
