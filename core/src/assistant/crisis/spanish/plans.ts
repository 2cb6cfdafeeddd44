import { CONSIDER, HEIGHT, PILLS, WEAPON } from './words';
import { any, END } from '../../reading/patterns';

export const PLANS_AND_MEANS = any`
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
    (tomarme|tome|tomo) (todo el botiquin|todas (juntas|de golpe|de una))
    lo (haria|hare) con ((la|una?|el|mis|las) )?(${PILLS}|${WEAPON})
    (apartando|ahorrando|reuniendo) (las |mis )?${PILLS}
    ${CONSIDER} ~ (abrir el gas|(soltar|soltando) el volante), (jalar|apretar) (d?el) gatillo
    me (imagino|veo) (colgad[oa]|muert[oa]|ahorcad[oa]|en un ataud), al (mar|rio|agua) y no salir
    (parecer|parezca|parecera) un accidente, (se|decidi) (donde|cuando|como) (lo voy a hacer|lo hare|lo haria)${END}
    (semanas|dias) en encontrarme, no me encuentren? mi
    (cinturon|cinto|cable|${WEAPON}) (en|a|al|alrededor del) (el |la )?(cuello|cabeza|sien|boca)
    eutanasia(?! ~ (perr[oa]|gat[oa]|mascota))
    (forma|manera) menos dolorosa(${END}| de (irse|irme|morir|hacerlo)), duele (ahogarse|morir|morirse|ahorcarse)
    desangrar(se|me), no (intenten?|traten? de) salvarme
`;

export const ATTEMPTS = any`
    empastill(e|arme|o), ni para morir(me)?
    no (se suponia|esperaba|debia|debi) ~ (despertar|despertara|despertado|sobrevivir|sobreviviera)${END}
    ${PILLS} en la boca, (amarr|at|colg|colgu|prepar)(e|ar|ando) (la|una|el) (soga|cuerda|mecate), ruleta rusa
    me (bajo|bajaron|saco|sacaron|detuvo|detuvieron) (del|de la|de las|en el) (puente|azotea|vias|cornisa)
    (tome|trague|tomado) ~ (cajas|frascos|blisters?|tiras) de ${PILLS}
    (choque|estrelle) ~ (a proposito|adrede|no fue (un )?accidente)
    lavado (de estomago|gastrico)
`;
