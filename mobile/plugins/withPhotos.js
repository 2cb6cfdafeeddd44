const { withPlugins } = require('expo/config-plugins');

const { withSpanishUsageTexts } = require('./withSpanishUsageTexts');

const USAGE_TEXTS = {
    cameraPermission: 'Leeward uses the camera for your video sessions and for photos that you choose to send.',
    photosPermission: 'Leeward sees only the photos that you choose to send, such as your insurance card.',
};

const SPANISH_USAGE_TEXTS = {
    NSCameraUsageDescription:
        'Leeward usa la cámara en sus sesiones por video y para las fotos que usted decida enviar.',
    NSPhotoLibraryUsageDescription: 'Leeward solo ve las fotos que usted decida enviar, como su tarjeta del seguro.',
};

module.exports = (config) =>
    withPlugins(config, [
        ['expo-image-picker', USAGE_TEXTS],
        [withSpanishUsageTexts, SPANISH_USAGE_TEXTS],
    ]);
