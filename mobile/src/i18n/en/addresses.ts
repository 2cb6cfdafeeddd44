export const addresses = {
    add: 'Add',
    present: 'In use now',
    remove: 'Remove',
    email: {
        title: 'Email',
        purpose:
            'Your email signs you in, and gets our notices. We’ll send a code to a new one to make sure it’s yours.',
        new: 'New email',
        saved: 'Your email is saved.',
        removed: 'Your email was removed.',
        removeTitle: 'Remove your email?',
        removeBody: 'You’ll sign in with your mobile number, and our notices will come by text.',
    },
    phone: {
        title: 'Mobile number',
        purpose: 'A mobile number can sign you in. We’ll text a code to a new one to make sure it’s yours.',
        new: 'New mobile number',
        saved: 'Your number is saved.',
        removed: 'Your number was removed.',
        removeTitle: 'Remove your number?',
        removeBody: 'You’ll sign in with your email only.',
    },
};
