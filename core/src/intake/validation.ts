import { MINIMUM_AGE } from './age';

const en = {
    personName: 'Enter a name, using letters.',
    dateUnread: 'Enter the month, day and year, like 03/14/1990.',
    dateYear: 'Enter all four digits of the year.',
    dateImpossible: 'That date isn’t on the calendar. Please check it.',
    dateAmbiguous: 'That could be two different dates. Name the month.',
    birthYear: 'Please check the year you were born.',
    underAge: `You must be ${MINIMUM_AGE} or older to use Leeward.`,
    state: 'Choose a US state or territory.',
    stateNotServed: 'We’re sorry, none of our providers is licensed there yet.',
    reasons: 'Choose at least one. “I’m not sure yet” is fine.',
    consent: 'We need your agreement before care can begin.',
};

const es: typeof en = {
    personName: 'Escriba un nombre, con letras.',
    dateUnread: 'Escriba el día, el mes y el año, como 14 de marzo de 1990.',
    dateYear: 'Escriba los cuatro dígitos del año.',
    dateImpossible: 'Esa fecha no está en el calendario. Revísela, por favor.',
    dateAmbiguous: 'Podrían ser dos fechas distintas. Indique el nombre del mes.',
    birthYear: 'Revise su año de nacimiento, por favor.',
    underAge: `Debe tener ${MINIMUM_AGE} años o más para usar Leeward.`,
    state: 'Elija un estado o territorio de EE. UU.',
    stateNotServed: 'Lo sentimos, aún no tenemos profesionales con licencia allí.',
    reasons: 'Elija al menos una opción. Puede ser «Aún no lo sé».',
    consent: 'Necesitamos su aceptación antes de empezar la atención.',
};

export const intakeValidation = { en, es };
