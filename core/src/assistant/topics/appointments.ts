import { any } from '../reading/patterns';
import type { TCues } from './cues';
import { CLINICIAN, DAY, VISIT } from './words';

const CANCEL = any`cancel(s|l?ed|l?ing|l?ation|l?ations|ar|arla|o|a|e|en|acion|aciones)?, anul(ar|o|e|a), call(ing)? (it )?off`;
const FEE = any`fees?, costs?, charged?, pay, penalty, free, lose, policy, deadline, cobran?, cobrar(an)?, cuesta, cargo, multa, gratis, costo, politica, pierdo`;

export const NEXT_APPOINTMENT: TCues = {
    decisive: any`(am i|are we) (still )?(booked|scheduled|on for|down for), (did|what|when) (time )?(did )?i (book|schedule)`,
    clear: any`
        (when|what times?|what days?|what date|which day) (is |was |are )?(my|our|the) ~ ${VISIT}, (do i have|have i got|is there) ~ (${VISIT}|booked|scheduled|coming up)
        (when|what time|what day) (do|am|will|are) (i|we) ~ (see|seeing|meet|meeting|talk|talking), upcoming, (show|see|list|check|view|confirm) (me )?my (${VISIT}|schedule)
        (remind me|forgot|forget|remember|how long until|days until) ~ ${VISIT}, ${VISIT} ~ (still on|confirmed|coming up), is (my|our) ${VISIT} ~ ${DAY}, on my (calendar|schedule)
        (cuando|que hora|que dia|que fecha) (es|era|sera|tengo|me toca|empieza|quedo) ~ ${VISIT}, cuando (veo|me toca|vuelvo a ver|nos vemos)
        tengo (alguna |una |algo )?(${VISIT}|agendado|programado), (ver|confirmar|recuerdame|recuerdeme|olvide|olvido|cuales son) ~ mis? ${VISIT}
        (do i have|have i got|tengo) (anything|something|algo) (?!due|pendiente)((this|next|on|for|el|esta|para) )?${DAY}
    `,
    hint: any`(next|nxt|proximas?|siguiente) (${VISIT}|one)`,
};

export const BOOK: TCues = {
    clear: any`
        (?<!(a|the|good|this) )(book|bok|boook), (?<!(my|the) )schedule, availability, openings?, slots?, (fit|squeeze|get|pencil) me in
        (make|set up|setup|get|need|want|like|request|arrange|add|have another|grab) (an?|another|a new|an extra|one more|my first) ${VISIT}, new ${VISIT}
        (times?|anything|${VISIT}|${CLINICIAN}|she|he) ~ (available|open ${DAY}|free (on|this|next)), (can i|want to|need to|like to) (see|get in) ~ (${CLINICIAN}|${DAY})
        agendar(me)?, agendame, reservar, programar, apartar, disponibilidad, disponibles?, (hay|tiene|tienen) ~ (espacio|hueco|cupo|lugar)
        (hacer|sacar|pedir|solicitar|necesito|quiero|quisiera|saco|pido|hago|agendo|reservo|dar|ocupo) ((una?|otra|nueva|una nueva) )?${VISIT}
    `,
    hint: any`booking, (book|schedule|agendar|reservar|programar) ~ ${VISIT}`,
};

export const MOVE: TCues = {
    decisive: any`
        reschedul(e|ed|ing), re schedule, resched, postpone, rearrange, reprogram(ar|arla|o|e|a), reagend(ar|arla|o|a), (posponer|aplazar|adelantar|recorrer|atrasar|retrasar)(la)?
        (move|moving|moved|mvoe|change|changing|switch|shift|swap|push|bump) (back )?((my|the|our|this|that) )?((next|${DAY}) )?(${VISIT}|time|day|date|${DAY})
        (cambiar|cambio|cambiarme|mover|muevo|pasar|correr|modificar) ((mi|la|el|de) )?(proxima )?(${VISIT}|hora|horario|dia|fecha)
        (move|push|bump|bring|make|do|change|switch) (it|this|that) (to|back|up|forward|earlier|later), (moverla|pasarla|cambiarla) (a|al|para)
    `,
    clear: any`(different|another|later|earlier) (day|time|date), (${DAY}|morning|afternoon|later|earlier|do) ~ instead, otr[oa] (dia|hora|fecha|horario), en (vez|lugar) del? ${DAY}, ${VISIT} ~ (moved|changed|pushed)`,
    hint: any`move it, moverla, rebook`,
};

export const CANCELLING: TCues = {
    decisive: any`${FEE} ~ ${CANCEL}, ${CANCEL} ~ ${FEE}, no show, if i (miss|skip|dont show), (much|hours) notice, si (falto|no (voy|asisto|me presento)), missed ${VISIT} fee`,
    clear: any`${CANCEL}, (drop|skip|scrap|remove|delete|quitar|borrar|eliminar|suspender) (my|the|this|mi|la) (${DAY} )?${VISIT}, take me off`,
    hint: any`(cant|wont|not going to|unable to) ~ (make (it|my|the|${DAY})|attend|come|be there), no (puedo|podre|voy a poder|voy a) (ir|asistir|llegar), ${CANCEL} ~ ${VISIT}`,
};
