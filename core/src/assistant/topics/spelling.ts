import { speller, words } from '../reading/speller';

const KEYWORDS = words(`
    appointment session schedule reschedule cancel cancelled cancelling cancellation booking available availability
    postpone change charge charged refund refunded copay price payment credit insurance coverage questionnaire
    assessment survey score results video camera microphone connect privacy private confidential encrypted journal
    delete account therapist provider counselor doctor human person message clinic thanks hello tomorrow upcoming
    sesion agendar reagendar programar reprogramar reservar cancelar cambiar proxima reembolso devolucion tarjeta
    seguro aseguranza cuestionario cuesta cuanto precio copago camara microfono videollamada privacidad confidencial
    eliminar borrar cuenta terapeuta psicologo psicologa hablar persona gracias
`);

const REAL_WORDS = words(`
    cancer humana humano chance changed changes charger charges copy pride prime prize prince prices store scare scope sore scores
    result thinks hell provide provided personal massage messages scheduled rescheduled deleted cuando cuarto cuanta
    cuantos cuantas cuento cuestan segura agenda reserva programa programada programado cancela cambia proximo habla hablan
    clinica doctora personas borra borran elimina eliminan precios previo cambiara cancelan cancelacion
`);

export const mendSpelling = speller(KEYWORDS, REAL_WORDS);
