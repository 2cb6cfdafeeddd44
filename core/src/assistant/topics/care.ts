import type { TCues } from './cues';
import { CLINICIAN, MY_DATA, VISIT } from './words';
import { any } from '../reading/patterns';

const ERASE = any`
    delet(e|ed|ing), eras(e|ed), remov(e|ed), wiped?, purge, get rid of, elimin(ar|en|o|a|e), borr(ar|en|o|a|e)
`;
const CLOSE = any`
    close, closing, cancel, deactivate, terminate, shut down, cerrar, cierro, cierren, cancelar, desactivar
`;
const ACCOUNT = any`account, profile, cuenta, perfil`;
const STAFF = any`
    ${CLINICIAN}, someone, person, clinic, office, staff, support, coordinator, alguien, persona, clinica, oficina
    consultorio
`;

export const QUESTIONNAIRES: TCues = {
    decisive: any`
        (when|cuando) ~ ([a-z]{2,8} ){0,2}(questionnaires?|assessments?|surveys?|screenings?|cuestionarios?|evaluacion(es)?|encuestas?|test)
    `,
    clear: any`
        questionnaires?, assessments?, surveys?, screenings?, phq ?9?, gad ?7?, scores
        (my|i|last|latest|that|anxiety|depression|mood) score, score (mean|means), ^score, quiz(zes)?
        (depression|anxiety|mood) (test|scale|questions|check|thing|form)
        fill (out|in), (anything|whats|something) due, cuestionarios?, evaluacion(es)?, encuestas?, puntajes?
        puntuacion(es)?, (re)?llenar, (test|prueba) de (ansiedad|depresion)
    `,
    hint: any`
        forms?, results?, due, overdue, check ins?, paperwork, formularios?, resultados?, pendientes?
        (anything|something|what) ~ to (complete|answer|finish), algo (que|por) (completar|contestar|responder)
        (answer|answering|contestar|responder) (these|those|the|las|estas|esas) ~ (questions|preguntas)
        (the|my) tests
    `,
};

export const VIDEO: TCues = {
    decisive: any`
        (cant|couldnt|doesnt) (hear|see (me|her|him|my ${CLINICIAN}))
        no (me |la |lo |le |se )?(escucha|escucho|oye|oigo)
    `,
    clear: any`
        video(?! games?), camera, webcam, mic, microphone, audio, join(ing)?, waiting room, zoom, (no|the) sound
        black screen, screen (is|went), headphones, speakers?, muted?, echo
        call ~ (drop(s|ped|ping)?|cut|cutting|froze), get (into|on|in to) ~ (call|${VISIT})
        (log|connect) (in)?to ~ ${VISIT}
        videollamadas?, camara, microfono, sonido, unirme, me uno, conectarme, me conecto
        (entrar|entro|ingreso|ingresar) a ~ (${VISIT}|llamada), sala de espera, se ~ (corta|congela|traba)
        (online|virtual|telehealth) ~ work, kicked (me )?(out|off), (got|getting) (disconnected|dropped)
        me (saco|saca) de
        where do i (go|click|tap) ~ ${VISIT}
        (enter|start|open|access) (the|my) ${VISIT}, sound ~ (work|working|off|cuts)
    `,
    hint: any`
        link, freez(es|ing), frozen?, lag(gy|ging|s)?, connect(ion|ing)?, disconnect(ed|ing)?, choppy, wifi, enlace
        conexion, pantalla, llamada, imagen
        (the|our) call
        (laptop|computer|tablet|ipad|browser|computadora|ordenador) ~ ${VISIT}, (the|my) screen
        no (veo|puedo ver) al? ~ ${CLINICIAN}
        ${VISIT} ~ ((on|in|through) the app|by phone|online|in person|en linea|presencial)
        waiting for (my |the )?${CLINICIAN}
    `,
};

export const PRIVACY: TCues = {
    decisive: any`
        privacy, confidential(ity)?, hipp?aa?, encrypt(ed|ion), recorded, (sell|share|shared|sold) ~ ${MY_DATA}
        ${MY_DATA} ~ (shared|sold)
        (who|anyone|you|they|${STAFF}|employer|boss|parents|insurance|wife|husband) ~ (see|sees|read|reads|access|find out|know) ~ (journal|diary|messages|chats?|conversations?|account|answers|entries|notes|this$|what i|${MY_DATA})
        privacidad, confidencial(es|idad)?, cifrad[oa]s?, graban?, grabadas?, (quien|alguien) ~ (ver|leer|ve|lee|acceso)
        (comparten|venden)
        (you|they|${CLINICIAN}) (tell|report to|contact) my (parents|employer|boss|family|school|job)
        (stays?|kept) between, queda entre
    `,
    clear: any`
        private, secure, secreto?, anonymous, anonim[oa]
        (${MY_DATA}|journal|messages|app|chat) ~ (safe|protected|stored|kept)
        (download|export|copy of|do with|store|protect|use) ~ my ${MY_DATA}, you record, who (else )?can (see|read)
        privad[oa]s?, protegid[oa]s?, (leer|ver|lee|ve) ~ (mi diario|lo que escribo)
        (descargar|copia de|hacen con|protegen|guardan) ~ ${MY_DATA}, es segur[oa]
        (employer|boss|work|job|parents|family|anyone|jefe|familia|trabajo|padres) ~ (know (im|that|about|i)|be told|find out|saber|enterar|entera|enteran)
        on my (permanent |medical )?record
        (notes|messages|journal|answers|chats?|conversations?) ~ (shared|saved|visible|monitored)
        (keep|save|store|track|monitor|guardan) (my|our|these|mis) (conversations|conversaciones|messages|mensajes|chats|location)
        (is it|is this) safe( to (write|share|talk|use|tell)|$)
    `,
    hint: any`my data, mis datos, mi informacion, find out`,
};

export const DELETION: TCues = {
    decisive: any`
        ${ERASE} ~ (${ACCOUNT}|${MY_DATA}|everything|todo), (${ACCOUNT}|${MY_DATA}) ~ (${ERASE}|closed|gone)
        ${CLOSE} ~ ${ACCOUNT}, deletion, eliminacion, de baja, be forgotten
    `,
    clear: any`
        (forget|remove|delete|erase) me, borrenme
        (stuff|everything|it all) ~ (deleted|erased|wiped), ${ERASE} (all )?my stuff
    `,
};

export const HUMAN: TCues = {
    clear: any`
        (talk|speak|chat|talking|message|contact|reach|call|text|email|write|tell|ask|hold of|ahold of|in touch|connect me|transfer me|put me through) ~ ${STAFF}
        human, (real|live|actual) (person|people), representative, agent, operator, front desk, receptionist
        customer (service|support), (call|ring|phone) me, ${STAFF} i can (call|phone|ring|talk|speak)
        (phone|clinics?|office|contact) number, number (to|i can) call
        (hablar|hablo|comunicarme|comunico|comuniqueme|contactar|contacto|llamar|llamo|escribir|escribirle|escribo|mensaje|paseme|pasame) ~ ${STAFF}
        humano, persona (real|de verdad), agente, representante, operadora?, recepcion, me llamen?
        (telefono|numero) del? ~ ${STAFF}, atencion al cliente
        (give|get|want|need) (me )?a person, (question|note|pregunta) (for|para) ~ ${STAFF}, not a (bot|robot|machine)
        (talk|talking|speak|hablar) (to|with|con) (a|un|una) (bot|robot|machine|maquina)
        (necesito|quiero) (a )?una persona, let ~ ${STAFF} know, (avisar|avisale|avisele|dile|digale|decirle) ~ ${STAFF}
        who (can|do|should) i (call|contact|talk to|ask), (a|con) quien (llamo|puedo (llamar|hablar))
    `,
    hint: any`(need|want) my ${CLINICIAN}, necesito a mi ${CLINICIAN}, numero de telefono`,
};

/** A greeting that goes on to something else is not answered as a greeting. */
export const GREETING: TCues = {
    courtesy: `^${any`
        hi, hii, hello, helo, hey, heyy, heya, hiya, howdy, yo, sup, whats up, greetings
        (good )?(morning|afternoon|evening), good day, how are you, anyone there, are you there
        hola, ola, holi, holaa, buen dia, buenos dias, buenas( tardes| noches)?, saludos, que (tal|onda), como estas?
    `}( ~ (there|you|again|going|today|assistant|bot|leeward|all|morning|afternoon|evening|up|doing|hi|hello|hey|hola|buenas|friend|estas?|tal|dias?|tardes|noches|asistente|usted|nuevo))?$`,
};

export const THANKS: TCues = {
    courtesy: any`
        thanks, thank, appreciated?, cheers, grateful, that (helps|helped), (was|very|so|super|been) helpful
        (big|great) help, gracias, agradezco, agradecid[oa], muy amable
    `,
};
