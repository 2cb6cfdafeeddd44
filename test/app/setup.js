// Each library's own stand-in for its native half.
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

jest.mock('expo-calendar/legacy', () => ({ createEventInCalendarAsync: jest.fn() }));

// It ships no stand-in, and on Android it looks for its native half as it loads.
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: () => null,
    DateTimePickerAndroid: { open: jest.fn() },
}));

// A WebView cannot even be imported without its native half.
jest.mock('@ports/video', () => require('./video'));

// Real encryption, and a keychain in memory.
jest.mock('expo-crypto', () => require('./expoCrypto'));
jest.mock('expo-secure-store', () => {
    const keychain = new Map();
    return {
        keychain,
        getItemAsync: async (name) => keychain.get(name) ?? null,
        setItemAsync: async (name, value) => void keychain.set(name, value),
        deleteItemAsync: async (name) => void keychain.delete(name),
    };
});

// An address book and a notification centre, in memory.
jest.mock('expo-contacts', () => {
    const addressBook = [];
    return {
        addressBook,
        ContactField: {},
        Contact: { getAllDetails: async () => addressBook, create: async (contact) => addressBook.push(contact) },
        requestPermissionsAsync: jest.fn(),
    };
});
jest.mock('expo-notifications', () => require('./expoNotifications'));

// No test reaches a network: a call that `fakeApi` does not answer gets no reply.
jest.mock('@/config/apiAddress', () => ({ apiAddress: 'https://leeward.invalid' }));
jest.mock('@/services/http/client', () => {
    const actual = jest.requireActual('@/services/http/client');
    actual.httpClient.defaults.adapter = () => Promise.reject(new Error('No network in tests.'));
    return actual;
});

// Only Metro compiles global.css, so every token is one grey here. Looks are judged in a browser.
jest.mock('uniwind', () => ({
    ...jest.requireActual('uniwind'),
    useCSSVariable: (names) => (Array.isArray(names) ? names.map(() => '#808080') : '#808080'),
}));

const { notifyManager } = require('@tanstack/react-query');
const { act, configure } = require('@testing-library/react-native');

require('react-native-reanimated').setUpTests();
require('@/i18n');

// This only bounds a failure. The default second is too short on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

// Queries report from a timer, which can fire between two steps of a test.
notifyManager.setNotifyFunction((notify) => act(notify));
