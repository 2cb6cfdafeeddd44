export const notifications = {
    title: 'Notifications',
    topics: {
        reminders: 'Appointment reminders',
        messages: 'New messages',
        questionnaires: 'Questionnaires due',
    },
    alwaysSent: {
        client: 'We always tell you when an appointment changes.',
        provider: 'Safety flags and appointment changes are always sent.',
    },
    offHere: 'Notifications are off on this device. Emails and texts still reach you.',
    offer: 'Want a reminder on this device?',
    discreet: 'Our notifications never show a name or anything about your care.',
    allow: 'Allow notifications',
    decline: 'No thanks',
    channel: 'Reminders and updates',
    reminderTitle: 'Appointment reminder',
    reminder: 'When Leeward last checked, it was set for {{time}}. Tap for the latest.',
    news: {
        booked: 'An appointment was booked.',
        moved: 'An appointment has moved.',
        cancelled: 'An appointment was cancelled.',
        proposed: 'A new time is waiting for your answer.',
        kept: 'An appointment keeps its time.',
        earlier: 'An earlier time has opened.',
        message: 'You have a new message.',
    },
};
