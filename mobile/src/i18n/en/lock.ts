export const lock = {
    title: 'App lock',
    offer: 'Open with face, fingerprint or passcode',
    needsPasscode: 'Set a passcode in your phone’s Settings first.',
    confirm: 'Confirm it’s you',
    prompt: 'Unlock Leeward',
    soon: 'Leeward is about to lock. Touch the screen or press a key to keep it open.',
    locked: 'Leeward is locked',
    how: 'Open it the way you open your phone.',
    unlock: 'Unlock',
    whenIdle: 'Leeward locks after {{minutes}} idle minutes, never during a session.',
    whenIdleInBrowser: 'In a browser, you’re signed out after {{minutes}} idle minutes, never during a session.',
};
