export const profile = {
    title: 'Profile & settings',
    offline: 'Most settings need a connection.',
    editName: 'Edit name',
    yourName: 'Your name',
    name: 'Name',
    nameHint: {
        client: "What we call you. It doesn't change your legal name.",
        provider: 'Your clients see this name.',
    },
    care: 'Your details',
    preferences: 'Preferences',
    appearance: 'Appearance',
    appearances: {
        system: 'Automatic',
        light: 'Light',
        dark: 'Dark',
    },
    language: 'Language',
    automaticLanguage: 'Automatic',
    zoneQuestion: 'Switch to {{zone}}?',
    switchZone: 'Switch time zone',
    security: 'Sign-in and security',
};
