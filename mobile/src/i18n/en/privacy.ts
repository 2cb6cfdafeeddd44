export const privacy = {
    download: {
        title: 'Download my data',
        body: 'You’ll get one ZIP file with everything of yours, your journal included. It isn’t encrypted, so keep it somewhere private.',
        action: 'Download',
        saved: 'Your data was saved',
    },
    deletion: {
        title: 'Data deletion',
        intro: 'Here is what happens if you delete your account. It can’t be undone.',
        request: 'Request data deletion',
        confirmTitle: 'Delete your account?',
        confirmBody: 'The care coordinator will carry this out. You can take it back until they begin.',
        keep: 'Keep my account',
        send: 'Send request',
        withdraw: 'Take back my request',
        next: 'When it’s done, we’ll tell you, and every device will be signed out and wiped.',
    },
    status: { received: 'Request received', processing: 'The clinic is working on it', done: 'Deleted' },
    erased: {
        label: 'What is erased',
        writing: 'Your private writing',
        writingDetail: 'Your journal and the care assistant thread',
        photos: 'Photos and cards',
        photosDetail: 'Every image, and your payment card',
        appointments: 'Upcoming appointments',
        appointmentsDetail: 'Cancelled, and refunded in full',
        hours: 'Your hours',
        hoursDetail: 'Once your clients have a new provider',
        signIn: 'Your sign-in',
        signInDetail: 'The email or phone you use, and your devices',
    },
    kept: {
        label: 'What is kept',
        client: 'Your clinical record',
        clientDetail_one:
            'Intake, appointments, scores, messages with your provider, and payments. It is sealed from the app, and erased after {{count}} year.',
        clientDetail_other:
            'Intake, appointments, scores, messages with your provider, and payments. It is sealed from the app, and erased after {{count}} years.',
        provider: 'Your part in clients’ records',
        providerDetail: 'Your name stays on past appointments and messages.',
    },
};
