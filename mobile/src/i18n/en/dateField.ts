export const dateField = {
    placeholder: 'MM/DD/YYYY',
    pick: 'Pick from a calendar',
    which: 'Which date do you mean?',
};
