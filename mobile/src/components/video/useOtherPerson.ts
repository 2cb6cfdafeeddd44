import type { TAppointment } from '@leeward/core/scheduling/schemas';

import { useSessionWords } from '@/components/appointments';
import type { TTone } from '@/components/ui';
import { useUser } from '@/hooks/useUser';

interface IOtherPerson {
    /** "Maya" */
    name: string;
    /** "Maya Okafor, LCSW" */
    fullName: string;
    tone: TTone;
}

/** Whom the signed-in user meets in a session. */
export function useOtherPerson({ client, provider }: TAppointment): IOtherPerson {
    const words = useSessionWords();
    return useUser().role === 'client'
        ? { name: words.firstName(provider), fullName: words.providerName(provider), tone: 'sun' }
        : { name: words.firstName(client), fullName: client.displayName, tone: 'accent-solid' };
}
