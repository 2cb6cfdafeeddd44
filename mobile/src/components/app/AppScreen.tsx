import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { Header, Screen } from '@/components/shell';

interface IAppScreenProps extends ComponentProps<typeof Screen> {
    /** With a title the header has a Back button. Without, it has the brand and the account button. */
    title?: string;
    headerRight?: ReactNode;
}

export function AppScreen({ title, headerRight, ...screen }: IAppScreenProps): ReactElement {
    const navigation = useNavigation();
    const onBack = title === undefined ? undefined : () => navigation.goBack();
    return <Screen header={<Header title={title} onBack={onBack} right={headerRight} />} {...screen} />;
}
