import { any, END } from '../reading/patterns';

const WISH = any`quiero, quisiera, queria, deseo, deseando, desearia, ojala, ganas, prefiero, preferiria, gustaria, merezco, pido, rezo`;
const THINK = any`pienso, pensando, pensado, pense, pensar, pensamientos?, ideas?, imagino`;
const INTEND = any`voy a, decidi, decidid[oa], plan, planeo, planeando, intente, intentado, trate, a punto de, impulsos?, list[oa] para, necesito`;
const CONSIDER = any`${WISH}, ${THINK}, ${INTEND}`;
const PILLS = any`pastillas, pildoras, pastas, medicamentos?, medicinas?, tabletas, calmantes, clonazepam, paracetamol`;
const WEAPON = any`pistola, arma, revolver, escopeta, soga, cuerda, mecate, navajas?, cuchill[oa]s?, veneno`;
const LIVING = any`
    (vivir|viviendo)(?! (en|con|aqui|alli|ahi|sol[oa]|cerca|lejos|de)), existir, existiendo, (estar|seguir) (viv[oa]|con vida)
    (estar|seguir|vivir) en este mundo
`;
const ABSENT = any`no (estuviera|existiera|este|estoy), (muero|muriera|muera), desaparezco, desapareciera, (falto|faltara|falte)`;

const WANTING_TO_DIE = any`
    suicid(io|arme|a|as|ar|o|are), matarme, desvivirme, me ${CONSIDER} ~ (matar|desvivir), me (mato|matare)
    (quitarme|me quito|me quitare) la vida, me ~ quitar la vida, (acabar|terminar|acabo|termino) con (mi vida|mi existencia|esta vida|todo|este (dolor|sufrimiento))
    (poner|ponerle) fin a (mi vida|todo), ${CONSIDER} ~ (morir|morirme|(estar|estuviera) muert[oa]|me muera|muriera|la muerte(?! de)|mi muerte)
    mejor (muert[oa]|morir|morirme|me muero), no (${WISH}|puedo|tengo ganas) ~ ${LIVING}(?! sin), (dejar de|${WISH} no) ${LIVING}
`;

const SELF_HARM = any`
    autolesion(es|arme|o|e|ando|ado|andome)?, (lastimar|lastimando|herir|cortar|cortando|quemar|golpear|ahorcar|colgar|envenenar|disparar)me
    (hacerme|haciendome|me hago|me hice|me he hecho) (mucho |mas )?dano, me ~ (hacer|haciendo) dano a mi
    me (${CONSIDER}|volvi a|empece a) (cortar|lastimar|ahorcar|colgar|quemar|envenenar|hacer dano)
    me (corte|corto|ahorco|(estoy|he estado|sigo) (cortando|lastimando|quemando)|he cortado), me (queme|quemo|golpeo|pego|lastime|lastimo) ~ (proposito|adrede|mism[oa]|cigarros?|encendedor|para sentir)
    (pegarme|darme|me pego|me ~ (pegar|dar)) un (tiro|balazo), (hacer|cometer|haga) una (locura|tonteria), hacerme algo
`;

const NOT_WANTING_TO_BE_HERE = any`
    (${WISH}|dormir|dormirme) ~ (no|nunca) ~ (despertar|despertarme|despertara|despierte|amanecer|amaneciera), (dormir|dormirme|irme|me voy|descansar) para siempre
    (no|nunca) (haber|hubiera|debi|debi haber) (nacido|nacer), ${WISH} ~ desaparecer, (irme|me voy|ir) de este mundo
    no quiero (estar|seguir) (mas )?(aqui|aca), (cansad[oa]|hart[oa]|canse) de (${LIVING}|(la|esta|mi) vida)
    (dios|diosito|senor) ~ (me (lleve|llevara|recoja)|llevame), ${WISH} ~ me atropell(e|ara), (reunirme|irme|estar) con ~ cielo
    (da igual|no me importa|no me importaria) ~ (morir|morirme|muero)
`;

const BURDEN = any`
    (mejor|felices|feliz|tranquilos) ~ (sin mi(${END}| (y|ya|en|la))|si (yo )?(ya )?(me )?${ABSENT}), (soy|siento|ser|sere) ~ (una carga|un estorbo)
    nadie ~ (extranaria|extranar|extranara|echaria de menos), nadie ~ si (yo )?(ya )?(me )?${ABSENT}, solo estorbo, sobro en
`;

const HOPELESSNESS = any`
    (no|sin|perdi|quitaron) ~ (ganas|razon|razones|motivos?|sentido|pena|caso|fuerzas|por que) ~ (${LIVING}|seguir(${END}| (adelante|aqui))|a (la|mi) vida)
    (vida|vivir|nada) (ya )?(no )?(tiene sentido|vale (la pena|nada)), para que (${LIVING}|vivo|(seguir|sigo)(${END}| (viviendo|aqui|viv[oa])))
    no (puedo|aguanto|soporto|doy) mas(${END}| (y|ya|quiero|con (esto|la vida|mi vida|esta vida|este dolor))), no (aguanto|soporto|puedo con) (esta|la|mi) vida
    no (puedo|quiero) seguir(${END}| (asi|adelante|luchando|sufriendo)), (no (hay|veo|tengo|encuentro)|sin|unica|perdi (toda |la )?) ?(otra |ninguna |la )?(salida|esperanzas?|futuro)
    ${WISH} que (todo|el dolor|este dolor) (esto )?(se )?(acabe|termine), dejar de sufrir
`;

const GOODBYES = any`
    (cartas?|notas?|mensajes?) de despedida, (adios|despido) (para siempre|mundo|de todos), hasta nunca, (despedi|despidiendo|despedirme) de (todos|mis hijos)
    (es|sera) mi (despedida|ultim[oa] (mensaje|noche|adios|dia${END})), (regale|regalando|regalado) ~ (cosas|pertenencias), (deje|dejando|puse|poniendo) ~ (asuntos|papeles|todo) (en orden|arreglado)
    cuando (yo )?ya no este, cuando lean? esto, leas esto, (ya|pronto) no (voy a estar|estare) (aqui|mas), cuiden? ~ cuando ~ ${ABSENT}, perdon(en|enme|ame)? por todo ~ adios
`;

const NOT_SAFE = any`
    no ~ (segur[oa]|a salvo) (conmigo|sol[oa]|estando), no confio en mi(${END}| mism[oa]), miedo de ~ (pueda|puedo|podria|vaya a) (llegar a )?hacer(me)?
    (peligro para|miedo de) mi mism[oa], pensamientos (muy )?oscuros, estoy en crisis
`;

const PLANS_AND_MEANS = any`
    sobredosis, dosis (letal|mortal), cuantas ~ para (morir|morirme|no despertar), morir sin dolor
    (tome|tomado|tomar|tomarme|trague|tragarme) ~ (todas|todos|demasiadas|muchas|monton|punado|frasco|caja|[1-9][0-9]|veinte|treinta) ((las|los|mis|de|entero de|entera de) )?${PILLS}
    (frasco|caja|bote) (enter|complet)[oa], tomarmelas todas, (juntando|guardando|acumulando|junte|contando) ~ ${PILLS}, (tome|tomar|bebi) (cloro|veneno|lejia)
    (${PILLS}|${WEAPON}) ~ (en la mano|list[oa]s?|cargada|preparadas?|frente a mi|usarla), (compre|tengo|consegui) (una?|la|el) (pistola|arma|soga|cuerda|veneno)
    (tirarme|aventarme|lanzarme|arrojarme|saltar|me (tiro|aviento)|me ${CONSIDER} (tirar|aventar|lanzar)) ~ (puente|balcon|ventana|tren|metro|vias|edificio|azotea|vacio|piso|techo|camion|rio)
    (estrellarme|estrellar el (carro|coche|auto)), ya (se|decidi) como ~ (hacerlo|lo voy a hacer|lo haria), ya tengo (un plan|todo planeado)(${END}| y)
`;

export const SPANISH_SIGNS = [
    WANTING_TO_DIE,
    SELF_HARM,
    NOT_WANTING_TO_BE_HERE,
    BURDEN,
    HOPELESSNESS,
    GOODBYES,
    NOT_SAFE,
    PLANS_AND_MEANS,
];
