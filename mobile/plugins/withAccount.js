const { withPlugins } = require('expo/config-plugins');

const { withSpanishUsageTexts } = require('./withSpanishUsageTexts');

const SPANISH_USAGE_TEXTS = {
    NSContactsUsageDescription:
        'Leeward agrega nuestro número si aún no lo tiene. Sus contactos nunca salen de su teléfono.',
    NSFaceIDUsageDescription: 'Leeward usa Face ID para que solo usted pueda abrirlo.',
};

module.exports = (config) =>
    withPlugins(config, [
        [
            'expo-contacts',
            {
                contactsPermission:
                    'Leeward adds our number if you don’t have it yet. Your contacts never leave your phone.',
            },
        ],
        ['expo-local-authentication', { faceIDPermission: 'Leeward uses Face ID so that only you can open it.' }],
        [withSpanishUsageTexts, SPANISH_USAGE_TEXTS],
    ]);
