import { hide as hideSplash } from 'expo-splash-screen';
import Anchor from 'lucide-react-native/icons/anchor';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import { EmptyState } from '@/components/feedback';
import { Header, Screen } from '@/components/shell';

interface IStoppedScreenProps {
    title: string;
    body: string;
    action?: ReactNode;
}

/** Stands in for the whole app when it cannot run. Crisis help still works. */
export function StoppedScreen(props: IStoppedScreenProps): ReactElement {
    useEffect(() => {
        hideSplash();
    }, []);

    return (
        <Screen header={<Header />} className="justify-center">
            <EmptyState icon={Anchor} {...props} />
        </Screen>
    );
}
