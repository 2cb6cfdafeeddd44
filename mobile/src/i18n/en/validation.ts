import { validationText } from '@leeward/core/text/validation';

/** A schema's error message is a key here. */
export const validation = {
    ...validationText.en,
    cardExpired: 'This card has expired.',
    invalid: 'Please check this answer.',
    phone: 'Enter a phone number with its area code.',
};
