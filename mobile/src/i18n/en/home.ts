export const home = {
    title: 'Home',
    greeting: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
    next: 'Next appointment',
    details: 'View details',
    later: 'Also coming up',
    emptyTitle: 'Nothing booked yet',
    emptyBody: 'Pick a time with {{name}} whenever you’re ready.',
};
