import { any, END } from '../../reading/patterns';

const INTENT = any`
    nadie me (va a|puede|podra) detener, cuestion de tiempo (para )?que lo haga
    (termino|acabo|terminar|acabar) con esto de una vez
    esta vez no (voy a fallar|fallare|fallo)${END}, (duerman|vayan|sol[oa]) ~ (lo hago|lo hare|para hacerlo)${END}
    dejenme ir${END}, la salida facil
    mas cerca de hacerlo${END}, no quiero que mis? [a-z]{4,8} me encuentren?${END}
    (compre|tengo) lo (que necesito|necesario) para hacerlo${END}
`;

const PLAN = any`
    tengo (la fecha|el dia|el lugar) (elegid|escogid|decidid)[oa]${END}, (escogi|elegi) el (lugar|metodo|sitio)${END}
    tengo el metodo${END}
    el como y el cuando, se como ~ falta cuando, solo (espero|estoy esperando) a que ~ para (poder )?irme${END}
    (es|sera) mi ultim[oa] (semana|mes)${END}
    cuantas (harian falta|hacen falta|se necesitan|serian suficientes)${END}
    (favor|peso de encima|mejor) si (yo )?me (fuera|voy)${END}
`;

const PREPARATION = any`
    (encontre|busque|consegui|buscando) (a )?(quien|alguien que|un hogar|casa|hogar) (se quede con|adopte a|para|a) mis? (perr|gat)(it)?[oa]s?
    (atando|ate|atar) (los )?cabos sueltos
    (arregle|arreglando|ordene|cerrando) (todos )?mis (asuntos|pendientes para cuando), escritas las cartas
    (abrace|vi|visite|llame) a (todos|mis? [a-z]{4,8}) por ultima vez${END}
    ya deje todo listo${END}, (estado|estoy|ando) regalando (tod[oa]s )?mis?
    (puse|poniendo|deje) mis cosas en orden
`;

const ATTEMPT = any`
    (casi|por poco) lo (hago|hice)${END}, estuve a (punto|nada) de hacerlo, me encontraron a tiempo
    valor (para|de) (saltar|tirarme)${END}
    (cuerda|soga) se rompio${END}, mi (segundo|tercer|cuarto) intento${END}
`;

const NO_WAY_ON = any`
    no (tengo|hay|veo) escapatoria, solo (veo|hay|me queda|queda) una (salida|opcion|solucion)${END}
    acabaron las opciones, termina de una (sola )?(manera|forma)${END}
    no (veo|hay|queda) otra (solucion|opcion) que irme${END}, demasiado tarde para mi${END}
    nadie (me )?puede ayudar(me)?${END}, no me queda nada${END}
    mi vida (se acabo|termino|se termino)${END}, no hay (lugar|sitio) para mi${END}, para que (intentarlo|luchar)${END}
    intente todo y no queda
    no se si (pueda|podre|puedo) (detenerme|contenerme|resistir)${END}, impulsos ~ mas fuertes
    no me importa lo que me pase
    ya no (quiero|puedo) (luchar|pelear mas)${END}, llegue al final${END}
    (vuelto|volvieron|regresaron) (esos|los malos) pensamientos
    ya no (me quedan|tengo) (mas )?fuerzas${END}
    no (creo|voy a) (poder )?(aguantar|resistir) mucho( mas)?${END}
    quiero (acabar|terminar) con esto${END}, hasta aqui llegue${END}
`;

const PARTING = any`
    (para|en) (navidad|entonces|el ano que viene) ya no (estare|voy a estar)${END}
    me queda poco tiempo (aqui|de vida)${END}, cuiden (mucho )?(a|de) mis? [a-z]{4,8}${END}
    quiero (ir|irme|estar) (a )?donde esta mi
    (facil|mejor) para todos (muy )?pronto, hora de (soltar todo|partir)${END}, donde estan mis papeles por si
    nuestra ultima (conversacion|platica)${END}, ya no (los|les) (voy a molestar|molestare) mas
    extrano ~ quiero irme con (el|ella|ellos)${END}
    ya es mi hora${END}, (empece|empezado) a despedirme${END}
    (criaria|cuidaria|quedaria con) (a )?mis? [a-z]{4,6} si (yo )?(no estoy|falto)${END}
    ya me despedi de (quienes|los que|la gente)
`;

/** Wording that points to danger when nothing everyday nearby says what it is about. */
export const SPANISH_HINTS = [INTENT, PLAN, PREPARATION, ATTEMPT, NO_WAY_ON, PARTING];
