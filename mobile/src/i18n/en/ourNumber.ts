export const ourNumber = {
    save: 'Save our number to contacts',
    saved: 'Saved in your contacts as Leeward.',
    present: 'Our number is already in your contacts.',
    title: 'Our number',
    denied: 'Leeward isn’t allowed to use your contacts. Copy our number and add it yourself, so you know it’s us when we call.',
    unavailable:
        'Leeward can’t add a contact from here. Copy our number and add it yourself, so you know it’s us when we call.',
    copy: 'Copy number',
    copied: 'Number copied.',
    notCopied: 'It couldn’t be copied. Select the number to copy it.',
};
