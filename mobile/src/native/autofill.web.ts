export const BIRTH_DATE_AUTOFILL = 'bday';
