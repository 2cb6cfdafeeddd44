const { withPlugins } = require('expo/config-plugins');

const { withSpanishUsageTexts } = require('./withSpanishUsageTexts');

const PURPOSE = 'Leeward only adds the sessions that you choose to your calendar.';
const SPANISH_PURPOSE = 'Leeward solo agrega a su calendario las sesiones que usted elija.';

/** The new-event sheet needs no permission, but the App Store wants a purpose from any app that links its framework. */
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
            withSpanishUsageTexts,
            {
                NSCalendarsUsageDescription: SPANISH_PURPOSE,
                NSCalendarsWriteOnlyAccessUsageDescription: SPANISH_PURPOSE,
            },
        ],
    ]);
