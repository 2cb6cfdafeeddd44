import { ABSENT } from './words';
import { any, END } from '../../reading/patterns';

export const GOODBYES = any`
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
    (pagado|pague|arregle|planee|planeando|escribi|elegi|organice) ~ mi (propio )?(funeral|entierro|cremacion|obituario|velorio|ataud)
    para cuando (yo )?falte
    (perdon|perdonen|perdonenme|perdoneme|perdoname|culpable|culpen?) por lo que voy a hacer
    nos (vemos|veremos) en (la )?otra vida, recuerdenme (con carino|como|feliz|asi)
    no (lloren?|llores|sufran) por mi, lugar donde (ya )?(no|nada) (me )?(duela|haya dolor|sufra)
    (sera|es|fue) mi ultim[oa] (cumpleanos|navidad|verano)${END}
    no (creo|voy a|pienso|espero) llegar a (viej[oa]|los ([1-9][0-9]|veinte|treinta|cuarenta|cincuenta))
    no (vere|voy a ver) crecer, si (sigo|estoy) viv[oa]
    sere (solo )?un recuerdo, no (voy a necesitar|necesitare) ~ ni nada, de (esta noche|hoy) no paso
    mi (historia|camino) (termina|acaba|se acaba) aqui, no me (imagino|veo) viviendo (otro|mucho|mas)
`;
