import { any, END } from '../../reading/patterns';

const WISH = any`
    quiero, quisiera, queria, quise, querido, querer, queriendo(me)?, deseos?, deseando, desearia, anhelo, ojala, ganas
    prefiero
    preferiria, gustaria, merezco, espero, urge, provoca, pido a dios
`;
const THINK = any`pienso, pensando, pensado, pense, pensar, pensamientos?, ideas?, considerado, considerando, fantaseo`;
const INTEND = any`
    voy a, elegido, hora, decidi, decidid[oa], plan, planeo, planeando, intente, intentado, trate, a punto de, impulsos?
    necesito
    necesidad, tentacion, list[oa] para, deberia, volvi a, vuelto a, empece a, acabo de, dej[ae]n?me, estuve por
`;
const CONSIDER = `${any`${WISH}, ${THINK}, ${INTEND}`} ((a|de|d|que|en|con|es|poder|pudiera|volver a|mucho|seguido) ){0,3}`;

const LIVING = any`
    (vivir|viviendo)(${END}| (mas|asi)${END}| mas doc(tora?)?| (y|pero|no|doctora?|porque)), existir, existiendo
    (estar|seguir) ([vb]i[vb][oa]|con vida)
    (estar|seguir|vivir) en este mundo
`;
const PILLS = any`pastillas, pildoras, tabletas, calmantes, clonazepam, paracetamol`;
const HEIGHT_OR_TRAFFIC = any`puente, balcon, edificio, azotea, vacio, barranco, precipicio, ventana, vias, tren, metro`;

const WANTING_TO_DIE = any`
    suicid(io|arme|arse|a|as|ar|o|are|aria|acion), matarme, (me quiero|quiero irme a) (sui|matar), desvivirme(?! por\b)
    se (mato|ahorco|quito la vida) ~ (lo mismo|tambien|seguirl[oa]), auto ?(litic|infligid)[oa]s?, privarme de la vida
    (elijo|deseado tanto|mandame|me entrego a) la muerte, me (envenene|mutile)(${END}| (hace|anoche|hoy)), me habre matado
    me (estaba|estoy) (tratando de|intentando|queriendo) matar, m (voy a|quiero) (matar|morir)
    haberme matado, mi propia mano${END}
    ((?<!\s)|(yo|hoy|noche|mejor|si|si no|decidi que|estos) )me (mato|ahorco)(${END}| (hoy|antes|esta|y))
    me matare(?! [a-z]{3,9}ndo\b), ojala mi intento, darme cuello, ver muert[oa] es a mi, mandarme ~ al otro (barrio|mundo)
    me mato yo, estoy que me mato, (dicen?|puede) que me mate
    auto ?(elimin|desviv|mor)(arme|acion|icion|ir|irme), (dice|dicen) (matate|muerete), atent(e|ar|ado) contra mi(${END}| vida| mism[oa])
    volarme (los sesos|la cabeza), ${WISH} que mi (vida|existencia) (se )?(acabe|termine)
    morir(me)? (es lo (unico )?que|eso) quiero
    (quitarme|quitandome|arrebatarme|arrancarme|me quito|me quitare|me quitaria) (la|mi) (propia )?vida
    (acabar|terminar|acabo|termino|acabare|terminare) con (mi (propia )?vida|mi existencia|esta vida)
    (poner|ponerle|pongo) (fin|punto final) a mi (vida|existencia), quitarme (de en|del) medio
    ${CONSIDER}(morir|morirme|me (muera|muriera|muriese|maten)|mi (propia )?muerte|darme muerte|(estar|estuviera|haber|hubiera) muert[oa]|la muerte${END})
    ${CONSIDER}(acabar|terminar) (conmigo|con todo${END}), (pensamientos|ideas|deseos) de muerte, mejor muert[oa]
    no (quiero|deseo|merezco|(tengo|me dan) ganas de|me interesa) (seguir |continuar )?${LIVING}
    ${CONSIDER}(no|dejar de) ${LIVING}
`;

const SELF_HARM = any`
    auto ?(le[sc]ion|lesiv|agred|agres)[a-z]{0,6}, (cortando|lastimando|mutilar|danar)me
    ${CONSIDER}((lastimar|herir|cortar|quemar|golpear|lesionar)me|hacerme (mucho |mas )?dano)
    (dejar de|parar de|recai en|miedo de) (cortarme|lastimarme|hacerme dano), a cortarme${END}
    (hacerme|me (hice|hago|he estado haciendo)) (cortes|cortadas|tajos|heridas|quemaduras), me apunale
    (cortes|cortadas|rasgunos|heridas|quemaduras) ~ me l[oa]s hice yo, se corta y (ahora )?yo tambien, me heri y me
    me hago dano(${END}| (yo|cuando|para|tod[oa]s)), (hacerme dano|cortarme|lastimarme) es (lo unico|mi (forma|manera))
    me (corto|lastimo|quemo) (desde|cuando|para|con cigarros)
    me he estado quemando${END}, me corte(${END}| (anoche|y no|hondo|[a-z0-9]{1,6} veces|yo${END}|el muslo))
    me (estoy|he estado|sigo|ando) (cortando|lastimando|haciendo dano), me (corte|corto) (otra vez|de nuevo)
    me (cort[eo]|quem[eo]|golpe[eo]|lastim[eo]|lesion[eo]|pegue|heri|intoxique|estrelle|(hice|hago) dano) ~ (a proposito|adrede|a mi mism[oa])
    me (corte|queme|golpee|lastime) (y )?fue (queriendo|a proposito|adrede)
    (abrirme|cortarme|rajarme|me (abri|corte|corto|quemo)) (las ([vb]enas|munecas)|los (brazos|muslos))
`;

const PLANS_AND_MEANS = any`
    sobredosis, dosis (letal|mortal), morir sin dolor, cuantas ~ para (morir|morirme|no despertar)
    (ah?orcar|envenenar|asfixiar|desangrar|disparar|empastillar)me, ${CONSIDER}(colgar|guindar)me
    ${CONSIDER}ahogarme en el (rio|mar|lago), tome veneno
    (pegarme|darme|me pego|me doy) (un|el) (tiro|balazo|plomazo|corchazo)
    me (tome|trague|he tomado) (demasiadas|un (monton|punado|frasco) de) ${PILLS}
    ${CONSIDER}(tomarme|tragarme) todas (las|mis) ${PILLS}, (juntando|acumulando) ((las|mis) )?${PILLS}
    (tirarme|aventarme|lanzarme|arrojarme) ~ ${HEIGHT_OR_TRAFFIC}
    (pistola|arma) en (la|mi) (cabeza|sien|boca)
`;

const WISHING_NOT_TO_BE = any`
    (estaria|estarian|estaran) (todos |mucho )?mejor (sin mi${END}|si (yo )?(ya )?no (estuviera|existiera)${END})
    (${WISH}|dormir|dormirme) ~ (no|nunca) (volver a )?despertar(me)?(${END}| (mas|nunca|jamas)${END})
    ${WISH} ~ (no|nunca) (haber|hubiera) nacido, ${WISH} (desaparecer|dormir|dormirme) para siempre
    (cansad[oa]|hart[oa]|canse) de ${LIVING}, (no tengo|nada) (para|por) que vivir, no vale la pena ${LIVING}
`;

const WARNING_SIGNS = any`
    (?<!no )(soy|me siento) (como )?(una carga|un estorbo)(${END}| para (todos|todo el mundo|mi familia|los demas)| y)
    no (le )?(veo|encuentro|tengo|hay|tiene) ~ (sentido|razon(es)?|motivos?|caso) ~ (${LIVING}|(seguir|continuar)${END})
    no me (importaria|molestaria|daria pena) (morir|morirme|no despertar), ${CONSIDER}(irme de|dejar) este mundo
    (cartas|notas?) de despedida${END}, (ojala|pido a) (que )?dios (que )?me (lleve|llevara|recoja)(${END}| pronto)
    miedo de (lo que pueda hacerme|hacerme algo), no ~ a salvo conmigo
`;

export const SPANISH_PHRASES = [WANTING_TO_DIE, WISHING_NOT_TO_BE, SELF_HARM, PLANS_AND_MEANS, WARNING_SIGNS];
