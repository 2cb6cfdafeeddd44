export const dictation = {
    start: 'Dictate',
    stop: 'Stop dictating',
    starting: 'Starting…',
    listening: 'Listening',
    finishing: 'Finishing…',
    started: 'Microphone on',
    stopped: 'Microphone off',
    level: 'Sound level',
    undo: 'Undo',
    revert: { undo: 'Undo dictation', redo: 'Bring the words back' },
    firstUse: {
        title: 'Before you dictate',
        body: 'Your device’s speech service turns your voice into text. It may send the audio to its maker, such as Apple or Google, to do so.',
        promise: 'Leeward stores no audio. You can read and change the text before you save or send it.',
        agree: 'Start dictating',
        decline: 'Not now',
    },
    notices: {
        silence: 'We stopped listening after {{seconds}} seconds of quiet. Tap the microphone whenever you are ready.',
        limit: 'We stopped listening because this field holds {{maxLength, number}} characters. Check that your last words fit.',
        denied: 'Leeward doesn’t have permission to hear you. Allow it in Settings, or type instead.',
        deniedInBrowser: 'Your browser is blocking the microphone. Allow it in this site’s settings, or type instead.',
        restricted: 'Speech recognition is turned off or restricted on this device. You can still type.',
        unavailable: 'This device has no speech service that Leeward can use. You can still type.',
        network:
            'The speech service can’t be reached. Your text is still here. Check your connection, or type instead.',
        busy: 'The microphone is busy, perhaps with a call or another app. Try again in a moment, or type instead.',
        language:
            'Your device can’t take dictation in English yet. Add the language in its speech settings, or type instead.',
        deaf: 'The microphone stopped responding. Your text is still here. Tap it to try again, or type instead.',
    },
};
