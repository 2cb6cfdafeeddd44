import { useQueryClient } from '@tanstack/react-query';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { StoppedScreen } from '@/screens/StoppedScreen';
import { reportCrash } from '@/services/crashReports/crashReports';
import { isOffline } from '@/stores/connectionStore';

function Crashed({ onReopen }: { onReopen: () => void }): ReactElement {
    const { t } = useTranslation();
    const client = useQueryClient();
    const reopen = (): void => {
        // Cached data may be the cause. Offline, it is also all that there is.
        if (!isOffline()) client.removeQueries({ type: 'inactive' });
        onReopen();
    };
    return (
        <StoppedScreen
            title={t('app.crashTitle')}
            body={t('app.crashBody')}
            action={<Button label={t('app.reopen')} onPress={reopen} />}
        />
    );
}

interface ICrashState {
    hasCrashed: boolean;
}

export class CrashBoundary extends Component<{ children: ReactNode }, ICrashState> {
    override state = { hasCrashed: false };

    static getDerivedStateFromError(): ICrashState {
        return { hasCrashed: true };
    }

    override componentDidCatch(error: unknown): void {
        void reportCrash(error);
    }

    override render(): ReactNode {
        if (!this.state.hasCrashed) return this.props.children;
        return <Crashed onReopen={() => this.setState({ hasCrashed: false })} />;
    }
}
