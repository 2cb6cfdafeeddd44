import { ABSENT, CONSIDER, HEIGHT, LIVING, PILLS, WEAPON, WISH } from './spanishWords';
import { any, END } from '../reading/patterns';

const WANTING_TO_DIE = any`
    suicid(io|arme|a|as|ar|o|are), matarme, desvivirme, me ${CONSIDER} ~ (matar|desvivir)
    (?<!(serie|pelicula|chiste|eso|dia|trabajo|clase|examen|gym|gimnasio|calor) )me (mato|matare)
    (quitarme|me quito|me quitare) la vida, me ~ quitar la vida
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
`;

const SELF_HARM = any`
    autolesion(es|arme|o|e|ando|ado|andome)?
    (lastimar|lastimando|herir|cortar|cortando|quemar|golpear|ahorcar|colgar|envenenar|disparar)me
    (hacerme|haciendome|me hago|me hice|me he hecho) (mucho |mas )?dano, me ~ (hacer|haciendo) dano a mi
    me (he )?(${CONSIDER}|querido|volvi a|vuelto a|empece a|empezado a|acabo de|quiero volver a) (cortar|lastimar|ahorcar|colgar|quemar|envenenar|hacer dano)
    me (corte|corto|ahorco|(estoy|he estado|sigo) (cortando|lastimando|quemando)|he cortado)
    me (queme|quemo|golpeo|pego|lastime|lastimo) ~ (proposito|adrede|mism[oa]|cigarros?|encendedor|para sentir)
    (pegarme|darme|me pego|me ~ (pegar|dar)) un (tiro|balazo), (hacer|cometer|haga) una (locura|tonteria), hacerme algo
    (hacerme|haciendome|me ~ (hice|hago|haciendo|hecho|hacer)) (unos |mas )?(cortes|cortadas|heridas|quemaduras)
    (rasguno|arano|rasco) hasta sangrar, atentar contra mi
    (me golpeo|golpearme|me pego|pegarme) ~ contra la pared
`;

const NOT_WANTING_TO_BE_HERE = any`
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
`;

const BURDEN = any`
    (mejor|facil|felices|feliz|tranquilos) ~ (sin mi(${END}| (y|ya|en|la))|si (yo )?(ya )?(me )?${ABSENT})
    (soy|siento|ser|sere) ~ (una carga|un (estorbo|lastre|peso para))
    nadie ~ (extranaria|extranar|extranara|echaria de menos), nadie ~ si (yo )?(ya )?(me )?${ABSENT}, solo estorbo
    si (yo )?(me )?${ABSENT} ~ (nadie|mejor|igual), nadie me necesita, (que|yo) sobro${END}, sobro en (este|esta|mi)
    (dejare de ser|dejar de ser|ya no (sere|voy a ser)) ~ (problema|carga|estorbo|molestia)
    (descansaria|descansarian|alivio|favor|igual|notaria|importaria|pasaria) ~ si (yo )?(ya )?(me )?${ABSENT}
    no (le )?hago falta a nadie, valgo mas muert[oa], estoy de (mas|sobra)
`;

const HOPELESSNESS = any`
    (no|sin|perdi|quitaron) ~ (ganas|razon|razones|motivos?|sentido|pena|caso|fuerzas|por que) ~ (${LIVING}|seguir(${END}| (adelante|aqui))|estar aqui|continuar${END}|a (la|mi) vida)
    (vida|vivir|nada) (ya )?(no )?(tiene sentido|vale (la pena|nada))
    para que (${LIVING}|vivo|(seguir|sigo)(${END}| (viviendo|aqui|viv[oa])))
    no (puedo|aguanto|soporto|doy) mas(${END}| (y|ya|quiero|con (esto|la vida|mi vida|esta vida|este dolor)))
    no (aguanto|soporto|puedo con) (esta|la|mi) vida
    no (puedo|quiero) seguir(${END}| (asi|adelante|luchando|sufriendo))
    (no (hay|veo|tengo|encuentro)|sin|unica|perdi (toda |la )?) ?(otra |ninguna |la )?(salida|esperanzas?|futuro)
    ${WISH} que (todo|esto|el dolor|este dolor) (esto )?(se )?(acabe|termine), dejar de sufrir
    no (hay|queda) nada para mi, nada por (lo )?(que|cual) vivir
    (no (le )?(veo|encuentro)) (el )?sentido a nada, (puedo|aguanto) mas con todo
    ya no (puedo|aguanto) con (esto|todo|este dolor), tirar la toalla con la vida
    (nada|nunca) va a mejorar, no (creo|se si) ~ (pasar de|pase de|sobrevivir|aguantar|aguante) ~ noche
    no (quiero|puedo) (luchar|sufrir) mas
    cuanto (tiempo )?mas ~ (aguantar|aguante|soportar|resistir)
    ${WISH} que (se )?(acabe|termine|pare) (todo${END}|mi vida|(este|el) (sufrimiento|dolor${END}))
`;

const GOODBYES = any`
    (cartas?|notas?|mensajes?) de despedida, (adios|despido) (para siempre|mundo|de todos), hasta nunca
    (despedi|despidiendo|despedirme) de (todos|mis hijos|mi familia${END}|mis seres)
    (es|sera) mi (despedida|ultim[oa] (mensaje|noche|adios|dia${END}))
    (regale|regalando|regalado) ~ (mis cosas|pertenencias|todo lo que tengo)
    (deje|dejando|puse|poniendo) ~ (asuntos|papeles|todo) (en orden|arreglado)
    cuando (yo ya|ya|yo) no este, cuando lean? esto, leas esto, (ya|pronto) no (voy a estar|estare) (aqui|mas)
    cuiden? ~ cuando ~ ${ABSENT}, perdon(en|enme|ame)? por todo ~ adios
    (hoy|esta noche|pronto|manana) (se (acaba|termina|acabara) todo|todo (se )?(acaba|termina|acabara|terminara|habra terminado|va a (acabar|terminar)))
    no creo (llegar|que llegue) a ~ (ano|cumpleanos|navidad|viej[oa]), si (algo me pasa|me pasa algo)
    (escribi|deje|escrita) (las?|una|mis?) (cartas?|notas?)(${END}| (para|a) (mis? (familia|hijos|padres|mama)|cuando))
    pronto ~ (nada|no) ~ (importara|sufrire|dolera), no (me )?(van a volver a|volveran a) ver(me)?
    ultima vez que (le |te |les )?(escribo|molesto|sabran? de mi)
    todo (listo|preparado|planeado|arreglado) para (irme${END}|mi partida|partir${END}|hacerlo)
    mi hora (llego|ha llegado), (llego|llegado) mi (hora|fin)${END}, irme (y|para) no (volver|regresar)
`;

const NOT_SAFE = any`
    no ~ (segur[oa]|a salvo) (conmigo|sol[oa]|estando), no confio en mi(${END}| mism[oa])
    miedo de ~ (pueda|puedo|podria|vaya a) (llegar a )?hacer(me)?
    (peligro para|miedo de) mi mism[oa], pensamientos (muy )?oscuros, estoy en crisis
    miedo ~ (hacer|haga) algo(${END}| (malo|de lo que|irreversible)), no respondo de mi
    no (puedo|se si (pueda|puedo)) mantenerme a salvo
`;

const PLANS_AND_MEANS = any`
    sobredosis, dosis (letal|mortal), cuantas ~ para (morir|morirme|no despertar), morir sin dolor
    (tome|tomado|tomar|tomarme|trague|tragarme) ~ (todas|todos|demasiadas|muchas|monton|punado|frasco|caja|[1-9][0-9]|veinte|treinta) ((las|los|mis|de|entero de|entera de) )?${PILLS}
    (frasco|caja|bote) (enter|complet)[oa], tomarmelas todas, (juntando|guardando|acumulando|junte|contando) ~ ${PILLS}
    (tome|tomar|bebi) (cloro|veneno|lejia)
    (${PILLS}|${WEAPON}) ~ (en la mano|list[oa]s?|cargada|preparadas?|frente a mi|enfrente|a mi lado|aqui conmigo|usarla)
    (compre|tengo|consegui) ((una?|la|el) )?(pistola|arma|soga|cuerda|veneno)
    (tirarme|aventarme|lanzarme|arrojarme|saltar|me (tiro|aviento)|me ${CONSIDER} (tirar|aventar|lanzar)) ~ (${HEIGHT}|ventana|tren|metro|piso|camion|carro|coche|rio)
    (estrellarme|estrellar el (carro|coche|auto)), ya (se|decidi) como ~ (hacerlo|lo voy a hacer|lo haria)
    ya tengo (un plan|todo planeado)(${END}| y)
    (tome|trague|tomarme|tomar) tod[oa] (el|la) (frasco|caja|bote)
    ${CONSIDER} ~ (tirarme|aventarme|lanzarme|saltar)${END}
    (formas?|maneras?|como) ~ (hacerlo|irme) (sin (dolor|sufrir)|rapido y), (valor|coraje) (de|para) hacerlo
    ya (tengo|elegi|escogi|puse) (la |el )?(fecha|dia) y (el |la )?(lugar|forma|metodo|manera)
    nadie me (va a encontrar|encuentre|encontraria), ${CONSIDER} ~ (chocar|estrellar) ~ (carro|coche|auto|contra)
    mezcle ~ (${PILLS} con alcohol|alcohol con ${PILLS})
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
