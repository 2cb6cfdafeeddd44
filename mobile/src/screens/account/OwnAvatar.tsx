import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui';
import { useUser } from '@/hooks/useUser';

export function OwnAvatar({ size }: { size: 'sm' | 'lg' | 'xl' }): ReactElement {
    const { displayName, role } = useUser();
    return <Avatar name={displayName} size={size} tone={role === 'provider' ? 'sun' : 'accent-solid'} />;
}
