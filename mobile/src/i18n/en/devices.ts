export const devices = {
    title: 'Devices',
    purpose: 'You’re signed in on these. Sign out any that you don’t know or no longer have.',
    thisOne: 'This device',
    unnamed: 'Unnamed device',
    lastUsed: 'Used {{day}}, {{time}}',
    signOut: 'Sign out',
    question: 'Sign out {{name}}?',
    consequence: 'It loses access now, and clears its copy of your data when it’s next online.',
    signedOut: 'That device is signed out.',
};
