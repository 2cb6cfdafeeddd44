import type { ReactElement } from 'react';

import { useAgenda } from '@/hooks/appointments/useAgenda';
import { useAppointments } from '@/hooks/appointments/useAppointments';
import { useResults } from '@/hooks/assessments/useResults';
import { useNews } from '@/hooks/notifications/useNews';
import { usePushPermission } from '@/hooks/notifications/usePushPermission';
import { useReminders } from '@/hooks/notifications/useReminders';
import { useUser } from '@/hooks/useUser';

// Each reminds from what its first screen fetches anyway.
function ClientNotifier(): null {
    useNews();
    useReminders(useAppointments(), useResults().data);
    return null;
}

function ProviderNotifier(): null {
    useNews();
    useReminders(useAgenda());
    return null;
}

/** Draws nothing. It lives inside the navigator, where a tap on a notification can open a screen. */
export function Notifier(): ReactElement | null {
    const { role } = useUser();
    if (usePushPermission().permission !== 'granted') return null;
    return role === 'client' ? <ClientNotifier /> : <ProviderNotifier />;
}
