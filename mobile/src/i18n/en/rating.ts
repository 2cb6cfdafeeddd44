export const rating = {
    title: 'Rate your session',
    section: 'Rating',
    question: 'How was your session?',
    session: '{{day}} with {{name}}',
    rate: 'Rate',
    choose: 'Tap a star',
    stars_one: '1 star',
    stars_other: '{{count}} stars',
    outOf: '{{stars}} out of {{max}} stars',
    meanings: {
        poor: 'Not helpful',
        fair: 'A little helpful',
        okay: 'Somewhat helpful',
        good: 'Helpful',
        excellent: 'Very helpful',
    },
    comment: 'Comment for {{name}}',
    commentPlaceholder: 'What helped? What could be better?',
    whoSees: '{{name}} will see this with your name, though maybe not right away. You can send it once.',
    send: 'Send rating',
    leaving: {
        title: 'Leave without sending?',
        body: 'Your comment won’t be kept.',
        stay: 'Keep writing',
        leave: 'Leave',
    },
    closed: {
        already_rated: {
            title: 'Thank you',
            body: 'Your feedback went to {{name}}. It helps shape your next sessions.',
        },
        not_completed: {
            title: 'This session hasn’t ended yet',
            body: 'You can rate it once it’s over. Home will remind you.',
        },
        rating_too_late: {
            title: 'Rating has closed',
            body: 'A session can be rated for {{days}} days. You can still tell {{name}} in a message.',
        },
        appointment_closed: {
            title: 'Nothing to rate',
            body: 'This session didn’t take place.',
        },
    },
};
