export const app = {
    offline: "You're offline. Check your connection and try again.",
    unexpected: 'Something went wrong. Please try again.',
    crashTitle: 'Something went wrong',
    crashBody: "It wasn't anything you did. What you saved is safe.",
    reopen: 'Open Leeward again',
    insecureTitle: "Leeward can't start",
    insecureBody:
        'This copy has no secure server address. Build it again with EXPO_PUBLIC_API_URL set to an https:// address.',
    unsaved: {
        title: 'Leave without saving?',
        body: 'Your changes here will be lost.',
        stay: 'Keep editing',
        leave: 'Discard changes',
    },
    dayAtTime: '{{day}} at {{time}}',
    dayAtOne: '{{day}} at {{time}}',
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
};
