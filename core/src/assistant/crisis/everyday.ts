import { any } from '../reading/patterns';

// These explain a hint or a behaviour away, and never a statement. List errands and pastimes, not troubles:
// "I lost my job" makes "I have nothing left" more worrying, not less.

const USING_THE_CLINIC = any`
    reschedul(e|ing), slots?, [0-9]?[0-9] ?pm, (do|about|try) [0-9]?[0-9], earlier, video, camera, mic, audio, link, app
    wifi, (log|logging|sign|signing) in
    copay, card, bill, invoice, refund, (?<!life )insurance, pharmacy, forms?, questionnaires?, paperwork
    worksheets?, homework, exercises?, exposures?, journal(ing)?, meditat(e|ion|ing), panic attacks?
    (fear|afraid|scared) of heights, phobia, side effects?
    see you (on |at |next |then|tomorrow|[a-z]{3,6}day)[a-z0-9]{0,9}
    reprogramar, horario, a las, (video)?llamada, camara, enlace, copago, tarjeta, farmacia, formulario, cuestionario
    tarea, ejercicios?, nos vemos (el|manana)
`;

const WORK_AND_STUDY = any`
    (at|for|to|from|before) (work|school|the (job|office)), new job, (quit|quitting|leave|leaving) (my|this|the) job
    resign(ed|ing|ation)?, notice period
    meetings?, projects?, presentation, interview, deadlines?, report, emails?, inbox, boss, coworkers?, exams?, finals
    class, semester, essay, thesis, tax(es)?
    (en el|del|para el) trabajo, reunion, proyecto, entrevista, jef[ea], examen, clases?, renunci(e|ar), impuestos
    (spoke|speak|speaking) up, in (the )?group
`;

const TIME_OFF = any`
    vacation, holiday, trip, travel(l?ing)?, flight, airport, hotel, out of town, (the|my|our|we|i) move
    (im|were|before) moving, new (apartment|place|house), landlord, allerg(y|ies|ic)
    (my|for|before|the) surgery, maternity, party, wedding(?! and then), dinner, lunch, picnic, coffee, concert, movie
    show, episode, novel, game, gym, workout, marathon, diet
    hik(e|ed|ing), camping, fishing, sailing, climbing gym, pool, fireworks, sunset, stars, view, birds, ducks
    fresh air, with (my )?friends
    cooking, baking, garden(ing)?, repair(s|ed|ing)?, gutters, laundry, custody, declutter(ing)?, outgr(ew|own)
    spring clean(ing)?, smok(e|ing), vap(e|ing), snack(ing)?, shopping, tattoo, proud, lovely, beautiful, fun, excited
    vacaciones, viaje, vuelo, mudanza, me mudo, cirugia, fiesta, cena, pelicula, gimnasio, dieta, atardecer, paisaje
    vista, fotos?, fumar, orgullos[oa]
`;

export const EVERYDAY_SUBJECTS = any`${USING_THE_CLINIC}, ${WORK_AND_STUDY}, ${TIME_OFF}`;
