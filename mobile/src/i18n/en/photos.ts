export const photos = {
    preparing: 'Getting your photo ready…',
    uploading: 'Sending your photo…',
    notSent: 'Your photo wasn’t sent',
    discard: 'Discard photo',
    unreadable: 'We couldn’t read that as a photo. Try a JPEG or PNG, or take a new one.',
    cannotOpen: {
        camera: 'The camera didn’t open. You can choose a photo from your library instead.',
        library: 'We couldn’t open that as a photo. Please choose another.',
    },
    deniedTitle: 'Leeward can’t use your camera',
    deniedBody: 'Allow the camera in Settings, or use a photo that you already have.',
    useLibrary: 'Use a saved photo',
    offline: 'Shown when you’re online',
    unavailable: 'Couldn’t load photo',
};
