import type { TAppointmentStatus } from '@leeward/core/scheduling/schemas';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import UserX from 'lucide-react-native/icons/user-x';

import type { TDot, TIcon, TTone } from '@/components/ui';

export const STATUS_LOOKS: Record<TAppointmentStatus, { icon: TIcon; tone: TTone; dot: TDot }> = {
    scheduled: { icon: CalendarCheck, tone: 'accent', dot: 'plain' },
    reschedule_proposed: { icon: CalendarClock, tone: 'warning', dot: 'waiting' },
    completed: { icon: CircleCheck, tone: 'success', dot: 'done' },
    cancelled_client: { icon: CircleX, tone: 'neutral', dot: 'cancelled' },
    cancelled_provider: { icon: CalendarX, tone: 'neutral', dot: 'cancelled' },
    no_show: { icon: UserX, tone: 'danger', dot: 'missed' },
};
