export const matching = {
    name: 'Finding your provider',
    title: 'We’re matching you with a provider',
    thanks: 'Thank you, {{name}}. That was a big first step. We’ll let you know as soon as you can book.',
    sent: 'Intake sent',
    finding: 'Licensed in {{state}}',
    now: 'Now',
    book: 'Book your first session',
    bookDetail: 'Pick a time that suits you',
    whySave: 'So you know it’s us when we call.',
    meet: 'Meet your provider',
    licensedHere: 'Licensed in your state',
    later: 'Look around first',
};
