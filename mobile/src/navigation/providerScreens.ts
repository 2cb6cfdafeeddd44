import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';

import { useOpenFlagCount } from '@/hooks/clients/useFlags';
import { ChartScreen } from '@/screens/clients/ChartScreen';
import { ClientsScreen } from '@/screens/clients/ClientsScreen';
import { HoursScreen } from '@/screens/hours/HoursScreen';
import { OutsideHoursScreen } from '@/screens/hours/OutsideHoursScreen';
import { InboxScreen } from '@/screens/messages/InboxScreen';
import { ProposeTimeScreen } from '@/screens/provider/ProposeTimeScreen';
import { ProviderAppointmentScreen } from '@/screens/provider/ProviderAppointmentScreen';
import { ProviderCalendarScreen } from '@/screens/provider/ProviderCalendarScreen';
import { TodayScreen } from '@/screens/today/TodayScreen';

import { messagesTab, threadScreen } from './messageScreens';
import type { IScreenSet } from './screenSet';
import { videoScreen } from './videoScreen';

export const providerScreens: IScreenSet = {
    tabs: {
        Today: { component: TodayScreen, path: '', title: 'today.title', icon: Sun },
        Calendar: {
            component: ProviderCalendarScreen,
            path: 'calendar',
            title: 'appointments.calendar',
            icon: CalendarDays,
        },
        Clients: {
            component: ClientsScreen,
            path: 'clients',
            title: 'clients.title',
            icon: Users,
            useBadge: useOpenFlagCount,
        },
        Messages: { ...messagesTab, component: InboxScreen },
        Hours: { component: HoursScreen, path: 'hours', title: 'hours.title', icon: Clock },
    },
    stack: {
        Thread: threadScreen,
        Video: videoScreen,
        Appointment: { component: ProviderAppointmentScreen, path: 'appointments/:id', title: 'appointments.title' },
        Chart: { component: ChartScreen, path: 'clients/:id', title: 'clients.chart' },
        ProposeTime: {
            component: ProposeTimeScreen,
            path: 'appointments/:id/propose',
            title: 'provider.actions.propose',
        },
        OutsideHours: { component: OutsideHoursScreen, path: 'hours/outside', title: 'hours.outside.title' },
    },
};
