import type { TNoticeTopic } from '@leeward/core/accounts/schemas';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Hint, Note, RowGroup, SectionLabel, SwitchRow, type TIcon } from '@/components/ui';
import { usePushPermission } from '@/hooks/notifications/usePushPermission';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useUpdateProfile } from '@/hooks/useUpdateProfile';
import { useUser } from '@/hooks/useUser';
import { openAppSettings } from '@/native/appSettings';
import { toast } from '@/stores/toastStore';

function TopicSwitch({ topic, icon }: { topic: TNoticeTopic; icon: TIcon }): ReactElement {
    const { t } = useTranslation();
    const saved = useUser().notifications[topic];
    const isOffline = useIsOffline();
    const update = useUpdateProfile();
    const beingSaved = update.isPending ? update.variables?.notifications?.[topic] : undefined;

    return (
        <SwitchRow
            icon={icon}
            title={t(`notifications.topics.${topic}`)}
            value={beingSaved ?? saved}
            isDisabled={isOffline}
            onChange={(isOn) =>
                update.mutate({ notifications: { [topic]: isOn } }, { onError: ({ message }) => toast.error(message) })
            }
        />
    );
}

function PermissionNote(): ReactElement | null {
    const { t } = useTranslation();
    const { permission, ask } = usePushPermission();
    if (permission !== 'undecided' && permission !== 'denied') return null;

    const action =
        permission === 'undecided' ? (
            <Button label={t('notifications.allow')} size="sm" onPress={ask} />
        ) : (
            openAppSettings && <Button label={t('common.openSettings')} size="sm" onPress={openAppSettings} />
        );
    return (
        <Note icon={BellOff} action={action}>
            {t('notifications.offHere')}
        </Note>
    );
}

export function NotificationRows(): ReactElement {
    const { t } = useTranslation();
    const { role } = useUser();
    return (
        <>
            <SectionLabel>{t('notifications.title')}</SectionLabel>
            <RowGroup>
                <TopicSwitch topic="reminders" icon={Bell} />
                <TopicSwitch topic="messages" icon={MessageCircle} />
                {role === 'client' && <TopicSwitch topic="questionnaires" icon={ClipboardList} />}
            </RowGroup>
            <Hint className="px-1">{t(`notifications.alwaysSent.${role}`)}</Hint>
            <PermissionNote />
        </>
    );
}
