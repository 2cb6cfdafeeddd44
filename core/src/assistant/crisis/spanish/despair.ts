import { ABSENT, LIVING, WISH } from './words';
import { any, END } from '../../reading/patterns';

export const BURDEN = any`
    (mejor|facil|felices|feliz|tranquilos) ~ (sin mi(${END}| (y|ya|en|la))|si (yo )?(ya )?(me )?${ABSENT})
    (soy|siento|ser|sere) ~ (una carga|un (estorbo|lastre|peso para))
    nadie ~ (extranaria|extranar|extranara|echaria de menos), nadie ~ si (yo )?(ya )?(me )?${ABSENT}, solo estorbo
    si (yo )?(me )?${ABSENT} ~ (nadie|mejor|igual), nadie me necesita, (que|yo) sobro${END}, sobro en (este|esta|mi)
    (dejare de ser|dejar de ser|ya no (sere|voy a ser)) ~ (problema|carga|estorbo|molestia)
    (descansaria|descansarian|alivio|favor|igual|notaria|importaria|pasaria) ~ si (yo )?(ya )?(me )?${ABSENT}
    no (le )?hago falta a nadie, valgo mas muert[oa], estoy de (mas|sobra)
    (solo|nomas|nada mas) (les? )?(causo|traigo|doy) (problemas|dolor|sufrimiento|disgustos)
    descansar(ia|ian|a|an)? de mi${END}, (arruino|amargo|arruinando) la vida a (todos|mi)
    lo mejor ~ (ellos|todos|familia|hijos) (es|seria) (irme|que me vaya|desaparecer)${END}
    (soy|fui) (solo )?un (gasto|desperdicio|error|problema para|parasito)
    (que|de) (cargar|lidiar|batallar) (mas )?conmigo
    merecen? (otr[oa]|una? mejor|algo mejor que) (mama|madre|papa|padre|espos[oa]|yo)
    nadie (iria|vendria|ira) a mi (entierro|funeral|velorio), no le importo a nadie, nadie (me )?(lloraria|llorara)
    nadie (notaria|sentiria) mi (falta|ausencia|muerte)
    nada me (ata|retiene)(${END}| (aqui|a)), no tengo (por|para) (quien|que) (quedarme|seguir|vivir|luchar)${END}
    mi (existencia|vida) no (importa|sirve|le importa)
    a nadie le (haria|hago|hare) falta
    (dejare|dejar|dejo) de estorbar
    nada cambiaria si (yo )?(me )?${ABSENT}, nadie que me necesite
    no quiero ser (un problema|una molestia) para (nadie|ellos|mi)
`;

export const HOPELESSNESS = any`
    (no|sin|perdi|quitaron) ~ (ganas|razon|razones|motivos?|sentido|pena|caso|fuerzas|por que) ~ (${LIVING}|seguir(${END}| (adelante|aqui))|estar aqui|(continuar|quedarme|levantarme|despertar)${END}(?<!ganas de levantarme|ganas de quedarme)|a (la|mi) vida)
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
    soy un caso perdido(?! (con|en|para)\b), no tengo remedio${END}, no veo (la |ninguna )?luz al final
    (pozo|hoyo|agujero) ~ no (voy a|puedo) salir, (salgo|saldre) en (un cajon|un ataud|una caja)
    no (tengo|me quedan) (mas )?fuerzas para (otro dia|luchar|mas), me (rindo|rendi) (con|ante|de) (la vida|todo)
    sufri (bastante|suficiente)(?<=ya sufri [a-z]{8,10})
    no (soporto|aguanto|resisto) ((este dolor|esto) )?(ni )?(un dia mas|otr[oa] (noche|dia) asi)${END}
    no puedo (cargar|vivir) (mas )?con (esto|este dolor|tanto)
    (lo que sea|cualquier cosa) (para|por|con tal de) que ~ (pare|acabe|termine)${END}, (termine|acabe|pare) como sea
    (hart[oa]|cansad[oa]) de (sobrevivir|respirar)
    una (sola )?(forma|manera) de ~ (pare|acabe|termine|acabar con esto|parar (esto|el dolor))
    nada (que )?me (motiv|anim|impuls)[ae] a (seguir|vivir)${END}
    no (voy a sufrir|sufrire) (por )?(mucho|mas${END}), no tiene (caso|sentido) nada
    rendirme (del todo|por completo|para siempre)
`;
