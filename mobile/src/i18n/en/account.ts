export const account = {
    title: 'Account',
    provider: 'Your provider',
    clinic: 'Clinic',
    timeZone: 'Time zone',
    logOut: 'Log out',
    logOutTitle: 'Log out of Leeward?',
    logOutBody: 'This removes your data from this device. To come back, you’ll need a new code.',
    unknownZone: {
        title: 'This device doesn’t know your time zone',
        body: 'Your profile uses {{zone}}. So that no time is shown wrong, update this device, or choose a zone with the same time as yours.',
    },
    zoneOffer: {
        title: 'In a different time zone?',
        body: 'This device is on {{phone}}. Leeward shows times in {{profile}}.',
        hoursFollow:
            'If you switch, your weekly hours follow: 9:00 AM will mean 9:00 AM in the new zone. Booked sessions don’t move.',
        switch: 'Switch to {{zone}}',
        keep: 'Keep {{zone}}',
    },
};
