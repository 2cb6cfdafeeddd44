/** A schema names its complaint by one of these keys, so that a form and the API say the same sentence. */

import { intakeValidation } from '../intake/validation';

const en = {
    ...intakeValidation.en,
    required: 'This can’t be left empty.',
    email: 'Enter an email address, like name@example.com.',
    phone: 'Enter a phone number with its area code, like (212) 555-0142.',
    address: 'Enter an email address, or a mobile number with its area code.',
    code: 'Enter the 6 digits of your code.',
    instant: 'Give a date and time like 2027-01-19T19:00:00Z.',
    date: 'Give a date like 2027-01-19.',
    timeZone: 'Give a time zone like America/New_York.',
    cursor: 'That page of the list doesn’t exist. Start from the first page.',
    tooLong: 'This is too long. Please shorten it.',
    oneLine: 'Use one line of ordinary text.',
    plainText: 'Use ordinary text, with no control codes.',
    quarterHour: 'Hours start and end on a quarter hour.',
    blockOrder: 'The end must be after the start.',
    repeatedDate: 'Each date can be listed only once.',
    otherHours: 'Give the hours for that date, or make it a day off.',
    answer: 'Each answer is a whole number from 0 to 3.',
    answerCount: 'Give one answer for each question: 9 for the PHQ-9, and 7 for the GAD-7.',
    mood: 'Choose how you’re feeling.',
    tooManyTags: 'That is too many tags. Remove a few.',
    textOrPhoto: 'A message is either some text or one photo.',
    cardNumber: 'Check the card number.',
    cardExpiry: 'Enter the expiry as MM/YY.',
    cardCode: 'Enter the 3 or 4 digits of the security code.',
};

export type TValidationKey = keyof typeof en;

const es: Record<TValidationKey, string> = {
    ...intakeValidation.es,
    required: 'Esto no puede quedar vacío.',
    email: 'Escriba un correo electrónico, como nombre@example.com.',
    phone: 'Escriba un teléfono con su código de área, como (212) 555-0142.',
    address: 'Escriba un correo electrónico, o un celular con su código de área.',
    code: 'Escriba los 6 dígitos de su código.',
    instant: 'Indique una fecha y hora como 2027-01-19T19:00:00Z.',
    date: 'Indique una fecha como 2027-01-19.',
    timeZone: 'Indique una zona horaria como America/New_York.',
    cursor: 'Esa página de la lista no existe. Empiece por la primera.',
    tooLong: 'Es demasiado largo. Acórtelo, por favor.',
    oneLine: 'Use una sola línea de texto normal.',
    plainText: 'Use texto normal, sin códigos de control.',
    quarterHour: 'El horario empieza y termina en un cuarto de hora.',
    blockOrder: 'El final debe ser posterior al inicio.',
    repeatedDate: 'Cada fecha solo puede aparecer una vez.',
    otherHours: 'Indique el horario de esa fecha o márquela como día libre.',
    answer: 'Cada respuesta es un número entero de 0 a 3.',
    answerCount: 'Dé una respuesta a cada pregunta: 9 en el PHQ-9 y 7 en el GAD-7.',
    mood: 'Elija cómo se siente.',
    tooManyTags: 'Son demasiadas etiquetas. Quite algunas.',
    textOrPhoto: 'Un mensaje lleva texto o bien una foto.',
    cardNumber: 'Revise el número de la tarjeta.',
    cardExpiry: 'Escriba el vencimiento como MM/AA.',
    cardCode: 'Escriba los 3 o 4 dígitos del código de seguridad.',
};

export const validationText = { en, es };

export function isValidationKey(message: string): message is TValidationKey {
    return Object.hasOwn(en, message);
}
