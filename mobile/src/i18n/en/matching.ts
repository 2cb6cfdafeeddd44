export const matching = {
    name: 'Finding your provider',
    title: "We're matching you\nwith a provider",
    thanks: "Thank you. That was a big first step. We'll let you know as soon as you can book.",
    signedUp: 'Account created',
    finding: 'Licensed in your state',
    now: 'Now',
    book: 'Book your first session',
    bookDetail: 'Pick a time that suits you',
};
