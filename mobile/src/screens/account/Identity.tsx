import { spellAddress } from '@leeward/core/auth/typedAddress';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text, useRoom } from '@/components/ui';
import { useUser } from '@/hooks/useUser';

import { OwnAvatar } from './OwnAvatar';

export function Identity({ action }: { action?: ReactNode }): ReactElement {
    const user = useUser();
    const hasAvatar = !useRoom().isCramped || !action;
    // A new client has given no name yet.
    const [name, address] = [user.displayName, spellAddress(user)].filter(Boolean);
    return (
        <View className="flex-row items-center gap-3">
            {hasAvatar && <OwnAvatar size="lg" />}
            <View className="flex-1">
                <Text variant="subheading">{name}</Text>
                {!!address && (
                    <Text variant="secondary" tone="muted" numberOfLines={1}>
                        {address}
                    </Text>
                )}
            </View>
            {action}
        </View>
    );
}
