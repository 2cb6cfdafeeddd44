import { sessionAt } from '@leeward/core/scheduling/policy';
import { type TLanguage } from '@leeward/core/text/languages';
import ical, { ICalCalendarMethod, ICalEventClass, ICalEventStatus } from 'ical-generator';

import { linkTo } from '@/accounts/notices';
import { type IContext } from '@/platform/context';
import { type IMail } from '@/platform/mail';
import { type TAppointmentRow } from '@/scheduling/tables';

import { noticeText } from './text';

export type TCalendarEvent = Pick<TAppointmentRow, 'id' | 'type' | 'startAt' | 'revision' | 'cancelledAt'>;

interface ICalendarOwner {
    language: TLanguage;
    /** With an address the file is an invitation, which mail programs keep up to date. Without, a plain event. */
    email?: string | null;
}

/** One UID for the appointment's whole life and a rising SEQUENCE, so that a calendar keeps one entry, up to date. */
export function calendarFile(
    context: IContext,
    event: TCalendarEvent,
    { language, email }: ICalendarOwner,
): Required<IMail>['calendar'] {
    const isCancelled = event.cancelledAt !== null;
    const invitation = isCancelled ? ICalCalendarMethod.CANCEL : ICalCalendarMethod.REQUEST;
    const method = email ? invitation : ICalCalendarMethod.PUBLISH;
    const { start, end } = sessionAt(event.startAt, event.type);

    const calendar = ical({ method, prodId: { company: 'Leeward', product: 'Leeward' } });
    calendar.createEvent({
        id: event.id,
        sequence: event.revision,
        stamp: new Date(context.clock.now()),
        start: new Date(start),
        end: new Date(end),
        summary: noticeText(language, 'calendarTitle'),
        url: linkTo(context, `appointments/${event.id}`),
        class: ICalEventClass.PRIVATE,
        status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
        organizer: { name: 'Leeward', email: context.settings.mailFrom },
        attendees: email ? [{ email, rsvp: false }] : [],
    });
    return { method, content: calendar.toString() };
}
