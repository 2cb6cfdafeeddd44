import type { TCues } from './cues';
import { CLINICIAN, DAY, VISIT } from './words';
import { any, END } from '../reading/patterns';

const CANCEL = any`
    cancel(s|l?ed|l?ing|l?ation|l?ations|ar|arla|o|a|e|en|acion|aciones)?, anul(ar|o|e|a), call(ing)? (it )?off
    back(ing)? out
`;
const FEE = any`
    fees?, costs?, charged?, pay, penalty, free, lose, policy, deadline, cobran?, cobrar(an)?, cuesta, cargo, multa
    gratis, costo, politica, pierdo
`;

const TIME = any`${DAY}, [0-9]?[0-9](am|pm)?, mornings?, afternoons?, evenings?, noon, tarde`;

export const NEXT_APPOINTMENT: TCues = {
    decisive: any`
        (am i|are we) (still )?(booked|scheduled|on for|down for), (did|what|when) (time )?(did )?i (book|schedule)
        (when|what time) is my (next )?(video )?call
    `,
    clear: any`
        (when|what times?|what days?|what date|which day) (is |was |are )?(my|our|the) ~ ${VISIT}
        (do i have|have i got) ~ (${VISIT}|booked|scheduled|coming up)
        (when|what time|what day) (do|am|will|are) (i|we) ~ (see|seeing|meet|meeting|talk|talking), upcoming
        (show|see|list|check|view|confirm) (me )?my (${VISIT}|schedule)
        (remind me|forgot|forget|remember|how long until|days until) ~ ${VISIT}
        ${VISIT} ~ (still on|confirmed|coming up), is (my|our) ${VISIT} ~ (${DAY}|at), mi ${VISIT} es ~ (${DAY}|a las)
        what time ~ (start|starts|begin), on my (calendar|schedule)
        (cuando|que hora|que dia|que fecha) (es|era|sera|tengo|me toca|empieza|quedo) ~ ${VISIT}
        cuando (veo|me toca|vuelvo a ver|nos vemos)
        tengo (alguna |una |algo )?(${VISIT}|agendado|programado)
        (ver|confirmar|recuerdame|recuerdeme|olvide|olvido|cuales son) ~ mis? ${VISIT}
        (do i have|have i got|tengo) (anything|something|algo) (?!due|pendiente)((this|next|on|for|el|esta|para) )?${DAY}
        (when|what day|what time) ~ (supposed to|due to|come in|booked|scheduled), ^(my|mis?) (${VISIT}|schedule)$
        (do|are) we (still )?(meet|meeting), on the books, (booking|${VISIT}) (go|went) through
        (que (dia|hora)|cuando) (me toca|tengo que (ver|ir)|nos vemos|veo)
        ^(what time|a que hora) (is it |es )?${DAY}, (if|whether|si) (i have|tengo) ~ ${VISIT}
        (do i see|am i seeing) ~ ${DAY}, cuando es (la|mi) (proxima|siguiente)$
        (when|what times?) (is )?${VISIT}(${END}| (this )?${DAY})
        (time|date|day|hora|fecha) (of|for|de) (my|mi|la) ~ ${VISIT}
        (anything|something|what ~ i have) (scheduled|booked), (when|what time) (we|i) (meet|see)
        (hora|dia|cuando) quedamos
    `,
    hint: any`(next|nxt|proximas?|siguiente) (${VISIT}|one)`,
};

export const BOOK: TCues = {
    clear: any`
        (?<!(a|the|good|this) )(book|bok|boook), (?<!(my|the) )schedule, availability, openings?, slots?
        (fit|squeeze|get|pencil) me in
        (make|set up|setup|get|need|want|like|request|arrange|add|(can|could|may) i have|have another|grab|find|give) (me )?(an?|another|a new|an extra|one more|my first) ${VISIT}
        new ${VISIT}
        (times?|anything|${VISIT}|${CLINICIAN}|she|he) ~ (available|open ((this|next|on) )?${DAY}|free (on|this|next))
        (she|he|${CLINICIAN}) free, (can i|want to|need to|like to) (see|get in) ~ (${CLINICIAN}|${DAY})
        agendar(me)?, agendame, reservar, programar, apartar, disponibilidad, disponibles?
        (hay|tiene|tienen) ~ (espacio|hueco|cupo|lugar)
        (hacer|sacar|pedir|solicitar|necesito|quiero|quisiera|saco|pido|hago|agendo|reservo|dar|ocupo) ((una?|otra|nueva|una nueva) )?${VISIT}
        (set|sign|put) me (up|down) ~ (${VISIT}|${DAY}), (have|has|got|there) (any |some )?(times?|room|space) ~ ${DAY}
        (hay|tienen?|que) horarios?
        set (something|one|a time) up, set up a time
        ((can|could) i|(like|want|need) to) (come|get) in(?! (later|earlier)\b), (earliest|soonest|first|next) available
        (need|want|like) to (see someone|be seen)
        (another|extra|second|additional|otra) ${VISIT}, (algo|hora|horas|dia) libres?
        (quiero|quisiera|gustaria|necesito|puedo) ver a ~ ${CLINICIAN}
        get on ~ (calendar|schedule), (are there|do you have|is there) (any|an?) ~ ${VISIT}(?! (booked|scheduled)\b)
        (hay|tienen) ${VISIT}
        (make|need|want|request) ${VISIT}$, (any|open|free) spots?, get seen
        (get|put) something on the (calendar|schedule)
        (she|he|they|you|${CLINICIAN}) (have|got) anything ~ ${DAY}, (restart|resume|start up) ~ ${VISIT}
    `,
    hint: any`
        booking, (book|schedule|agendar|reservar|programar) ~ ${VISIT}
        whats (available|open|free), set (that|it|this) up
        soonest, earliest, how soon
    `,
};

export const MOVE: TCues = {
    decisive: any`
        reschedul(e|ed|ing), re schedule, resched, postpone, rearrange, reprogram(ar|arla|o|e|a), reagend(ar|arla|o|a)
        (posponer|aplazar|adelantar|recorrer|atrasar|retrasar)(la)?
        (move|moving|moved|mvoe|change|changing|switch|shift|swap|push|bump) (back )?((my|the|our|this|that) )?((next|${DAY}) )?(${VISIT}|times?|days?|dates?|${DAY})
        (cambiar|cambi[oae]|cambiarme|mover|mueve|muevo|pasar|correr|modificar) ((mi|la|el|de) )?(proxima )?(${VISIT}|hora|horario|dia|fecha)
        (move|push|bump|bring|make|do|change|switch) (it|this|that) (to|back|up|forward|earlier|later)
        (moverla|pasarla|cambiarla) (a|al|para)
        (just|rather) move
        (mov(e|ing)|switch(ing)?|chang(e|ing)|swap(ping)?|push(ing)?|shift(ing)?|bump(ing)?) (back |over )?to (next |the |this |an? )?${TIME}
        (cambiar|cambiarme|pasar|pasarme|mover) (al?|para) (el |la |las )?${TIME}, (different|later|earlier) (slot|spot)
        (trade|swap|exchange) ~ (${DAY}|${VISIT}) for
    `,
    clear: any`
        (different|another|later|earlier) (day|time|date), (${DAY}|morning|afternoon|later|earlier|do) ~ instead
        otr[oa] (dia|hora|fecha|horario), en (vez|lugar) del? ${DAY}
        ${VISIT} ~ (moved|changed|pushed|shifted|switched|swapped|bumped)
        (make it|do it|doing it|meet|come|start) ~ (instead|later|earlier)
        ${VISIT} ~ (later|earlier|mas (tarde|temprano)), (pasar|cambiar|mover|dejar)(la|lo)? (para|al?) ~ ${DAY}
        (move|switch|change|bump|push|shift) (me|us|my) ~ to (next |the )?${TIME}
        (ir|ser|vernos|hacerla) mas (tarde|temprano), (${DAY}|time) ~ (doesnt|no longer|wont) works?
        wrong (day|time|date), me equivoque de (dia|hora|fecha)
    `,
    hint: any`move it, moverla, rebook, double booked, (a|scheduling) conflict, clash(es)?, ${DAY} (is )?no good`,
};

export const CANCELLING: TCues = {
    decisive: any`
        ${FEE} ~ ${CANCEL}, ${CANCEL} ~ ${FEE}, no show, if i (miss|skip|bail|flake|pull out|dont (show|come|go))
        (much|hours) notice
        si (falto|no (voy|asisto|me presento)), missed ${VISIT} fee
    `,
    clear: any`
        (?<!(dont want to|not|no quiero) )${CANCEL}
        (dont|no longer|ya no) (need|want|necesito|quiero) (my|the|${DAY}|la|mi) ${VISIT}
        (drop|skip|scrap|scratch|nix|remove|delete|quitar|borrar|eliminar|suspender) (my|the|this|mi|la) (${DAY} )?${VISIT}
        take (me|it|${DAY}) off
    `,
    hint: any`
        (cant|wont|not going to|unable to) ~ (make (it|my|the|${DAY})|attend|come|be there)
        no (puedo|podre|voy a poder|voy a) (ir|asistir|llegar), ${CANCEL} ~ ${VISIT}
        (have|need|going) to (miss|skip), (voy a|tengo que) faltar
        if i cancel, si cancelo
        (not|wont be) (coming|attending)
    `,
};
