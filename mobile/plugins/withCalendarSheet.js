const { AndroidConfig, withPlugins } = require('expo/config-plugins');

// Never shown, since the app never asks. The App Store wants a purpose from any app that links the calendar framework.
const PURPOSE = 'Leeward only adds the sessions that you choose to your calendar.';

/** The phone's new-event sheet needs no permission, so the ones that expo-calendar would add are left out. */
module.exports = (config) =>
    withPlugins(config, [
        [
            'expo-calendar',
            {
                writeOnlyAccess: true,
                calendarPermission: PURPOSE,
                writeOnlyCalendarPermission: PURPOSE,
                remindersPermission: false,
            },
        ],
        [
            AndroidConfig.Permissions.withBlockedPermissions,
            ['android.permission.READ_CALENDAR', 'android.permission.WRITE_CALENDAR'],
        ],
    ]);
