import { INSTRUMENTS } from '@leeward/core/assessments/instruments';
import type { TClientSummary } from '@leeward/core/charts/schemas';
import { matchesSearch } from '@leeward/core/text/search';
import { useIsFocused } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/app';
import { useWording } from '@/components/assessments';
import { EmptyState, QueryView } from '@/components/feedback';
import { OpenFlags } from '@/components/safety/OpenFlags';
import { ScreenTitle } from '@/components/shell';
import { Avatar, Hint, ListRow, NoMatches, RowGroup } from '@/components/ui';
import { useClients } from '@/hooks/clients/useClients';
import { useOpenFlags } from '@/hooks/clients/useFlags';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ClientSearch } from './ClientSearch';

function ClientRow({ client: { id, displayName, scores } }: { client: TClientSummary }): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const wordingOf = useWording();
    const summary = INSTRUMENTS.flatMap((each) => scores.filter(({ instrument }) => instrument === each))
        .map(({ instrument, score }) => `${wordingOf(instrument).code}:\u00a0${score}`)
        .join(' · ');

    return (
        <ListRow
            leading={<Avatar name={displayName} tone="accent" />}
            title={displayName}
            subtitle={summary || t('clients.noScores')}
            onPress={() => navigation.navigate('Chart', { id })}
        />
    );
}

function SearchableClients({ clients }: { clients: TClientSummary[] }): ReactElement {
    const [search, setSearch] = useState('');
    const rows = clients
        .filter(({ displayName }) => matchesSearch(displayName, search))
        .sort((a, b) => a.displayName.localeCompare(b.displayName))
        .map((client) => <ClientRow key={client.id} client={client} />);

    return (
        <>
            <ClientSearch value={search} onChange={setSearch} />
            {rows.length > 0 ? <RowGroup>{rows}</RowGroup> : <NoMatches />}
        </>
    );
}

export function ClientsScreen(): ReactElement {
    const { t } = useTranslation();
    const [wasOpened, setWasOpened] = useState(false);
    if (useIsFocused() && !wasOpened) setWasOpened(true);
    const query = useClients(wasOpened);
    const flags = useOpenFlags();
    const count = query.data?.length;

    return (
        <AppScreen
            onRefresh={() => Promise.all([query.refetch(), flags.refetch()])}
            offlineMessage={t('clients.offline')}
        >
            <ScreenTitle title={t('clients.title')} action={!!count && <Hint>{t('clients.count', { count })}</Hint>} />
            <OpenFlags />
            {wasOpened && (
                <QueryView
                    query={query}
                    isEmpty={(clients) => clients.length === 0}
                    empty={<EmptyState icon={Users} title={t('clients.emptyTitle')} body={t('clients.emptyBody')} />}
                >
                    {(clients) => <SearchableClients clients={clients} />}
                </QueryView>
            )}
        </AppScreen>
    );
}
