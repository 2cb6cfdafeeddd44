import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconTile, ListRow, Note, RowGroup, Strong } from '@/components/ui';
import { useOpenFlags } from '@/hooks/clients/useFlags';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useFlagTime } from './useFlagTime';

/** A row for each client with an open flag. A failure to load is shown, so that it never reads as "no flags". */
export function OpenFlags(): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const timeOf = useFlagTime();
    const { data: flags = [], isError, refetch } = useOpenFlags();

    const rows = flags.flatMap(({ id, client, cause, raisedAt }) => {
        const ofClient = flags.filter((flag) => flag.client.id === client.id);
        if (ofClient[0]?.id !== id) return [];
        return (
            <ListRow
                key={client.id}
                leading={<IconTile icon={Flag} tone="danger-solid" />}
                title={
                    <>
                        <Strong tone="danger">{t('safety.flags', { count: ofClient.length })}</Strong>
                        {` · ${client.displayName}`}
                    </>
                }
                subtitle={`${t(`safety.causes.${cause}`)} · ${timeOf(raisedAt)}`}
                subtitleTone="foreground"
                onPress={() => navigation.navigate('Chart', { id: client.id })}
                className="py-3.5"
            />
        );
    });
    const retry = <Button label={t('common.retry')} variant="outline" size="sm" onPress={() => void refetch()} />;

    return (
        <>
            {isError && <Note tone="danger" title={t('safety.notLoaded')} action={retry} />}
            {rows.length > 0 && <RowGroup tone="danger">{rows}</RowGroup>}
        </>
    );
}
