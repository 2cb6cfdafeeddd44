import type { TThread } from '@leeward/core/messaging/schemas';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Logo } from '@/components/shell';
import { Avatar, IconTile } from '@/components/ui';
import { useUser } from '@/hooks/useUser';

/** Whoever is at the other end. */
export function useThreadName({ kind, client }: TThread): string {
    const { t } = useTranslation();
    const { role, provider } = useUser();
    if (kind === 'assistant') return t('assistant.name');
    return role === 'provider' ? client.displayName : (provider?.displayName ?? t('messages.pastMessages'));
}

export function ThreadAvatar({ thread }: { thread: TThread }): ReactElement {
    const name = useThreadName(thread);
    const { role } = useUser();
    if (thread.kind === 'assistant') return <Logo size={40} />;
    if (!thread.isOpen) return <IconTile icon={Archive} tone="neutral" isRound />;
    return <Avatar name={name} tone={role === 'client' ? 'sun' : 'accent'} />;
}
