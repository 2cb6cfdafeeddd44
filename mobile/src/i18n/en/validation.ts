/** A schema's error message is a key here. */
export const validation = {
    invalid: 'Please check this answer.',
    required: 'Please fill this in.',
    tooLong: 'This is too long. Please shorten it.',
    email: 'Enter an email address like name@example.com.',
    phone: 'Enter a phone number with its area code.',
    code: 'Enter the 6 digits of your code.',
};
