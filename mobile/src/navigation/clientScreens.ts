import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import { AppointmentScreen } from '@/screens/booking/AppointmentScreen';
import { BookScreen } from '@/screens/booking/BookScreen';
import { CalendarScreen } from '@/screens/booking/CalendarScreen';
import { RescheduleScreen } from '@/screens/booking/RescheduleScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { EntryScreen } from '@/screens/journal/EntryScreen';
import { JournalScreen } from '@/screens/journal/JournalScreen';
import { MessagesScreen } from '@/screens/messages/MessagesScreen';
import { PaymentsScreen } from '@/screens/payments/PaymentsScreen';
import { ProgressScreen } from '@/screens/progress/ProgressScreen';
import { QuestionnaireScreen } from '@/screens/progress/QuestionnaireScreen';
import { ResultScreen } from '@/screens/progress/ResultScreen';
import { RateSessionScreen } from '@/screens/rating/RateSessionScreen';

import { intakeScreens } from './intakeScreens';
import { messagesTab, threadScreen } from './messageScreens';
import type { IScreenSet } from './screenSet';
import { videoScreen } from './videoScreen';

export const clientScreens: IScreenSet = {
    tabs: {
        Home: { component: HomeScreen, path: '', title: 'home.title', icon: House },
        Calendar: { component: CalendarScreen, path: 'calendar', title: 'appointments.calendar', icon: CalendarDays },
        Journal: { component: JournalScreen, path: 'journal', title: 'journal.title', icon: NotebookPen },
        Progress: { component: ProgressScreen, path: 'progress', title: 'assessments.title', icon: ChartLine },
        Messages: { ...messagesTab, component: MessagesScreen },
    },
    stack: {
        Thread: threadScreen,
        RateSession: { component: RateSessionScreen, path: 'appointments/:id/rate', title: 'rating.title' },
        Book: { component: BookScreen, path: 'book', title: 'booking.book.title' },
        ...intakeScreens,
        Reschedule: { component: RescheduleScreen, path: 'appointments/:id/reschedule', title: 'booking.move.title' },
        Questionnaire: {
            component: QuestionnaireScreen,
            path: 'questionnaires/:instrument',
            title: 'assessments.questionnaire',
        },
        Result: { component: ResultScreen, path: 'progress/:id', title: 'assessments.result' },
        NewEntry: { component: EntryScreen, path: 'journal/new', title: 'journal.newEntry' },
        JournalEntry: { component: EntryScreen, path: 'journal/:id', title: 'journal.entry' },
        Payments: { component: PaymentsScreen, path: 'payments', title: 'payments.title' },
        Video: videoScreen,
        Appointment: { component: AppointmentScreen, path: 'appointments/:id', title: 'appointments.title' },
    },
};
