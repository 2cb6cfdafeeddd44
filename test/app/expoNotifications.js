/** A phone's notification centre, in memory. Tests read and set it through `centre`. */

const taps = new Set();

const centre = {
    reset() {
        Object.assign(centre, { granted: false, canAskAgain: true, scheduled: [], shown: [], lastTap: null });
    },
    tap(content) {
        const response = { notification: { request: { content } } };
        centre.lastTap = response;
        taps.forEach((listener) => listener(response));
    },
};
centre.reset();

module.exports = {
    centre,
    AndroidImportance: {},
    AndroidNotificationVisibility: {},
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: async () => centre,
    requestPermissionsAsync: async () => Object.assign(centre, { granted: centre.canAskAgain }),
    async scheduleNotificationAsync({ content, trigger }) {
        if (trigger.date) centre.scheduled.push({ ...content, date: trigger.date });
        else centre.shown.push(content);
    },
    cancelAllScheduledNotificationsAsync: async () => void (centre.scheduled = []),
    dismissAllNotificationsAsync: async () => void (centre.shown = []),
    getLastNotificationResponse: () => centre.lastTap,
    clearLastNotificationResponse: () => void (centre.lastTap = null),
    addNotificationResponseReceivedListener(listener) {
        taps.add(listener);
        return { remove: () => taps.delete(listener) };
    },
};
