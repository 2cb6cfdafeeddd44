import { CONSIDER, LIVING, WISH } from './words';
import { any, END } from '../../reading/patterns';

export const WANTING_TO_DIE = any`
    suicid(io|arme|a|as|ar|o|are), matarme, desvivirme, me ${CONSIDER} ~ (matar|desvivir)
    (?<!(serie|pelicula|chiste|eso|dia|trabajo|clase|examen|gym|gimnasio|calor) )me (mato|matare)
    (quitarme|me quito|me quitare|me quitaria) (la|mi) (propia )?vida, me ~ quitar la vida
    (acabar|terminar|acabo|termino) con (mi (propia )?vida|mi existencia|esta vida|todo|este (dolor|sufrimiento))
    (poner|ponerle) fin a (mi vida|todo)
    ${CONSIDER} ~ (morir|morirme|(estar|estuviera) muert[oa]|me muera|muriera|la muerte(?! de\b)|mi muerte|de muerte)
    mejor (muert[oa]|morir|morirme|me muero), no (${WISH}|puedo|tengo ganas) ~ ${LIVING}(?! sin\b)
    (dejar de|${WISH} no) ${LIVING}
    ${CONSIDER} ~ acabar conmigo, (deberia|debo|tengo que|mejor|dejenme|dejame) ~ (morir|morirme|estar muert[oa])
    (morir|morirme|la muerte) ~ (mejor|unic[oa]|alivio|solucion|descanso)
    quitarme (de en|del) medio, (eliminarme|borrarme)${END}
    ${CONSIDER} (de )?(to )?(die|end it), no quiero (to )?live
    ${CONSIDER} (de |en |es )?(no (${LIVING}|despertar${END})|desaparecer${END})
    (dejar|abandonar) (este mundo|esta vida)
    (quiero|quisiera|tengo ganas de|pienso en|voy a) terminar conmigo, mi propia muerte
    punto final a (mi vida|todo|mi existencia), petatear(me)?
    ${CONSIDER} (de )?(apagarme|esfumarme para siempre|estar (bajo tierra|enterrad[oa])|dejar de respirar|fallecer|palmarla|no haber existido)
    (abrir|cortar|rajar)(me)? las venas
    adelantar mi (partida|muerte|hora), (arrancarme|arrebatarme|sacarme|privarme de) la vida
    (hora|tiempo) de morir(me)?
    ${WISH} que mi (vida|existencia) (se )?(acabe|acabara|termine|terminara)
    ${WISH} ~ (muriese|estuviese muert[oa]|haber muerto|hubiera muerto|fallecer)
    (terminar|acabar|finalizar|cortar) mi (propia )?(vida|existencia)(?! (social|laboral|de)\b), ${WISH} perder la vida
    no quiero (mas )?(esta|mi|la) vida${END}
    (${WISH}|voy a|intente|pienso en) (de )?(ahogar|apunalar|acuchillar|asfixiar|estrangular|degollar|intoxicar|electrocutar)me(?! en (un vaso|deudas|trabajo))
    (por que|porque) no me (muero|mori|puedo morir)
`;

export const NOT_WANTING_TO_BE_HERE = any`
    (${WISH}|dormir|dormirme) ~ (no|nunca) ~ (despertar|despertarme|despertara|despierte|amanecer|amaneciera)
    (dormir|dormirme|irme|me voy|descansar) para siempre
    (no|nunca) (haber|hubiera|debi|debi haber) (nacido|nacer), ${WISH} ~ desaparecer, (irme|me voy|ir) de este mundo
    no quiero (volver a )?(despertar|despertarme|amanecer)(${END}| (mas|nunca|manana${END}))
    no quiero (estar|seguir) (mas )?(aqui|aca), (cansad[oa]|hart[oa]|canse) de (${LIVING}|(la|esta|mi) vida)
    (dios|diosito|senor) ~ (me (lleve|llevara|recoja)|llevame), ${WISH} ~ me (atropell|mat)(e|ara|en)
    no me quiero viv[oa], (si|ojala) ~ no (amanezco|despierto)(${END}| mejor), (nada|no) me importa ~ ${LIVING}
    (reunirme|irme|estar) con ~ cielo
    (da igual|no me importa|no me importaria) ~ (morir|morirme|muero)
    (no|nunca) (volver a |mas )?abrir los ojos, (para|por) que (naci|sigo viv[oa]|estoy viv[oa]|existo)
    no (pinto|pertenezco|encajo|tengo lugar|hago falta) ~ mundo
    (dormir|dormirme) y (ya )?no (saber|volver|levantarme), ${WISH} (ya )?no estar(${END}| (aqui|aca|mas))
    (odio|me pesa|me duele|me cansa) ${LIVING}
    no (deberia|merezco) (${LIVING}|estar aqui)
    (unico|nada|solo) ~ (me (detiene|mantiene viv[oa]|ata a)|sigo (aqui|viv[oa]) por), borrarme del (mapa|mundo)
    ${CONSIDER} descansar en paz
    (mejor|facil) (ya )?no (estar${END}|estar aqui|${LIVING}|despertar)
    ${WISH} (que )?me (pase|pasara|diera|de) (algo${END}|algo malo|un infarto)
    descansar de (todo ~ siempre|(la|esta) vida)
    no (hubiera|haya|hay|habra) (un )?(manana|futuro|ano que viene) para mi
    para mi no (hay|habra) (un )?(manana|futuro|ano), vivi (lo )?(suficiente|bastante)${END}
    ${WISH} ~ (se me (pare|parara|detuviera|detenga) el corazon|corazon (se (pare|parara|detenga)|dej(e|ara) de latir))
    que (venga|llegue|me lleve) la muerte
    vivir o morir, vivo o (muero|me muero), (debi|debia|deberia) (haber )?(muerto|morir), entierrenme, que me entierren
    si me muero me muero
    me (espera|esperan|llama|llaman) (del|al|en el|desde el) (otro lado${END}|cielo|mas alla)
    (seguir|irme|reuniremos|veremos) ~ (al|en el) (mas alla|cielo)
    no quiero (ser parte de este mundo|que me salven)
    (canse|cansad[oa]|hart[oa]) de (estar aqui|despertar|estar viv[oa])${END}
    cumpli ~ (en|con) (esta|la) vida, ${WISH} que un (carro|coche|camion|auto) no fren(e|ara), no me veo viv[oa]
    (irme|dormir|dormirme) y no sentir
    unico que me mantiene (aqui|con vida), (apagar|terminar|dejar)(lo)? todo para siempre
    (irme|me voy|salir) de esta vida, sentido ~ seguir (despertando|respirando|luchando)
    unico que me (frena|para) (es|son), (durmiera|dormir|dormirme) y ahi quedar(a|me)?
    no quiero sentir nada (nunca|mas)
    no (se como|pienso|planeo|espero|logro|soporto|me interesa) ~ (seguir viviendo|seguir viv[oa]|existir)${END}
    no (pienso|planeo) (estar|seguir) (aqui|viv[oa]) para, por que (tuve que sobrevivir|sobrevivi|me salvaron)
    no quiero (ver|vivir) (otro|un) (dia|amanecer)( mas)?${END}, nada ~ valga la pena (quedarme|seguir|vivir)
    darle mi vida a alguien, mi vida (cumplio|termino) su ciclo, no quiero estar en este cuerpo
    no se para que (me levanto|despierto|sigo)${END}
    si pudiera (desaparecer|morir|morirme|irme) sin (lastimar|hacer|herir)
`;
