import { CONSIDER, WEAPON } from './words';
import { any, END } from '../../reading/patterns';

export const SELF_HARM = any`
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
    (necesito|quiero) (ver (mi |la )?sangre|sangrar|sentir dolor)
    (tapar|ocultar|esconder|tapo|escondo) (los|las|mis) (cortes|cortadas|quemaduras)
    (pase|paso|pasarme|clave|clavo|clavarme) (la|el|una?) (${WEAPON}|hoja|vidrio) (por|en) (el|la|los|las|mis?) (brazos?|piernas?|munecas?|piel|muslos?)
    me (estoy|sigo|he estado|estuve|ando) (haciendo dano|hiriendo|golpeando|autolesionando|lesionando)
    (lesionar|danar|mutilar)me
    (volvi a|vuelto a|ganas de) (usar|agarrar) (la|el) (navaja|cuchilla|cuter)
    (desquito|desquitarme|desquitando) con mi (cuerpo|piel)
    me (raje|rajo|tajee|rebane|acuchille|apunale) (el|la|los|las) (brazos?|piernas?|munecas?|muslos?|piel)
`;

export const NOT_SAFE = any`
    no ~ (segur[oa]|a salvo) (conmigo|sol[oa]|estando), no confio en mi(${END}| mism[oa])
    miedo de ~ (pueda|puedo|podria|vaya a) (llegar a )?hacer(me)?
    (peligro para|miedo de) mi mism[oa], pensamientos (muy )?oscuros, estoy en crisis
    miedo ~ (hacer|haga) algo(${END}| (malo|de lo que|irreversible)), no respondo de mi
    no (puedo|se si (pueda|puedo)) mantenerme a salvo
    miedo de lo que (soy|sea|seria) capaz, no (confio en|me fio de) mi (cerca|con|sol[oa]|esta noche|cuando)
    me (doy|tengo) miedo
    (quitenme|quiteme|escondan|esconda|escondiera|alejen|llevense) (las|los|la|el|mis) (pastillas|${WEAPON})
    plan de seguridad ~ no (funciona|sirve|ayuda|me)
    (internen|internarme|hospitalicen) ~ (mi seguridad|antes de que)
    no (me dejen?|debo estar|deberia (estar|quedarme)) sol[oa] (esta noche|hoy)
    miedo ~ sol[oa] con mis pensamientos
    no (se si|creo) (estare|estar|estoy|voy a estar) a salvo
`;
