export const BIRTH_DATE_AUTOFILL = 'birthdate-full';
