// Model-labelled everyday sentences. Braces hold the words that are meant as punctuation; all others are words.
import { english } from './languages/english';
import { spanish } from './languages/spanish';
import { phrase } from './phrasing';
import { caretAt } from './ranges';
import { bare, splitWords } from './words';

const ENGLISH = `
    I got my period this morning and felt awful
    it has been a really rough period for all of us
    we went through a long and lonely period after the move
    there is a thirty day waiting period before coverage starts
    over a two week period I barely slept
    the exam period always wrecks my sleep
    exam period always wrecks my sleep
    I teach chemistry in fourth period
    I get terrible period cramps
    the holidays period is the hardest
    that whole period feels like a blur
    during the cooling off period we did not speak
    the postpartum period hit me hard
    I had a high anxiety period last spring
    she said there might be an adjustment period
    a low mood period usually lasts a week
    I am in a wait and see period
    my daughter's period started last week
    I think period hormones make it worse
    we watch period films together
    the follow up period runs until March
    my dad has colon cancer
    they removed part of his colon last year
    I am due for colon screening
    I have been having colon spasms when I am nervous
    the doctor said my lower colon looked fine
    I obsess over every comma in my emails
    I worried for hours about one misplaced comma
    the future is one big question mark
    there is a real question mark over my job
    my life came to a full stop
    everything came to a sudden full stop
    I am thinking about a new line of work
    my new line manager is kind
    they opened a second new line at the pharmacy
    I started a new paragraph and deleted it
    she texts without a single exclamation point
    I want a semicolon tattoo
    I slept well {period}
    I feel anxious {period} I do not know why {period}
    today was a good day {period} we went to the park {period}
    I talked to my sister {comma} and it helped {period}
    can we move to Friday {question mark}
    why did I do that {question mark}
    I told her {comma} but she did not listen {full stop}
    thank you so much {exclamation point}
    three things helped {colon} sleep {comma} food {comma} and walking {period}
    dear Maya {comma} {new line} I will be late {period}
    that was all {period} {new paragraph} tomorrow I start again
    I took my medication {period}
    it was a long week {period}
    I forgot my keys {period} then I cried {period}
    I tried the breathing exercise {period} it worked {period}
    I stayed home {semicolon} he went out
    the session was helpful {period}
    my period is late {period}
    I went to the library {period} it was quiet {period}
    I need more time {period} I am not ready {period}
    my boss yelled {period} I froze {period}
    the recovery period was longer than they said
    I was happiest in that period
    after a short honeymoon period the fights came back
    for a brief period I stopped eating
    we are entering a busy period
    I skipped a period
    during my probation period I could not take leave
    winter is my worst period
    it felt like an endless grieving period
    the Christmas period makes me lonely
    I have bad period mood swings
    in the three month period before the wedding I lost weight
    I had a panic period in college
    I hide in the bathroom at lunch period
    it was a very low energy period for me
    they think it is colon inflammation
    mom needs colon surgery
    stress upsets my colon
    he ended the text with a period and I panicked
    I forgot a comma and rewrote the whole thing
    that little question mark kept me up
    the bus made a full stop
    we have study period after lunch
    I went through a party period in my twenties
    that is still an open question mark
    I slept well {period} after that it got easier {period}
    the therapist tried a different new line of questioning
    I woke up at four {period} could not get back to sleep {period}
    the new dose makes me dizzy {period} should I stop {question mark}
    work was fine {comma} home was not {period}
    I called Dad {period} Maria was there too {period}
    I ate breakfast {comma} walked the dog {comma} and showered {period}
    my goals {colon} {new line} sleep by eleven {new line} drink water
    is the copay the same {question mark} {new paragraph} thanks {comma} Sam
    I am proud of myself {exclamation mark}
    we argued about money again {period} he left {period}
`;

const SPANISH = `
    llegué a un punto en que no podía más
    estoy a punto de llorar
    desde mi punto de vista no es justo
    la cita es a las tres en punto
    hasta cierto punto tiene razón
    no voy y punto
    ese es su punto débil
    lo revisamos punto por punto
    fue mi peor punto del año
    no tiene punto de comparación
    quiero poner punto final a esta relación
    fue un punto y aparte en mi vida
    mi abuelo estuvo en coma dos semanas
    salió del coma ayer
    mi madre quiere que coma más
    me preocupa que mi hija no coma
    me preocupa que Lucía coma tan poco
    el médico me dijo coma despacio
    no importa lo que coma me duele
    es importante que duerma y coma a mis horas
    me pide que por favor coma algo
    espero que hoy coma con nosotros
    mi puntuación bajó dos puntos
    hay dos puntos que quiero hablar
    la nota subió dos puntos esta semana
    tomo dos coma cinco miligramos
    tuve treinta y ocho punto cinco de fiebre
    abrieron una nueva línea de ayuda
    tengo nueva línea telefónica
    mi futuro es un signo de interrogación
    mi futuro es un enorme signo de interrogación
    escribí un nuevo párrafo
    es un excelente punto
    hoy dormí bien {punto}
    estoy cansada {coma} pero tranquila {punto}
    hablé con mi hermana {punto} me ayudó mucho {punto}
    creo que estoy mejor {coma} aunque no sé {punto y aparte} mañana sigo
    necesito lo siguiente {dos puntos} dormir {coma} comer {coma} caminar
    {abrir interrogación} podemos vernos el viernes {cerrar interrogación}
    gracias {signo de exclamación}
    hola Maya {coma} {nueva línea} llegaré tarde {punto final}
    no {coma} gracias {punto}
    fui al parque {punto} de repente empezó a llover
    yo me quedé {punto y coma} él se fue
    fue un buen día {punto y seguido} salí a caminar
    hablé con ella {coma} y me escuchó {punto} {nuevo párrafo} hoy descanso
    toqué fondo en ese punto
    ya no le veo el punto
    estaba al punto del colapso
    tienes un buen punto
    por favor coma algo
    me gusta hacer punto por las tardes
    llegamos a punto muerto
    mi tía cayó en coma diabético
    ojalá el niño coma verduras
    no dejan que nadie coma en la oficina
    la doctora insiste en que desayune y coma fruta
    aunque coma poco subo de peso
    perdimos por dos puntos
    me faltaron dos puntos para aprobar
    probamos otra nueva línea de tratamiento
    por fin le puse punto final
    me desperté a las cuatro {punto} no pude dormir {punto}
    la pastilla me marea {coma} sobre todo de noche {punto}
    desayuné {coma} caminé {coma} me duché {punto}
    cuando llegué a casa {coma} lloré {punto}
    mis metas {dos puntos} {nueva línea} dormir temprano
    estoy orgullosa de mí {signo de exclamación}
    discutimos otra vez {punto} él se fue {punto y aparte} hoy estoy mejor
    puedo cambiar la cita {signo de interrogación}
`;

const lines = (text) => text.trim().split(/\s*\n\s*/);
const wordsOf = (text) => splitWords(text).map(bare).filter(Boolean).join(' ');
const write = (spoken, language) => phrase(splitWords(spoken), '', caretAt(0), language);

describe.each([
    ['English', english, ENGLISH],
    ['Spanish', spanish, SPANISH],
])('%s', (_, language, sentences) => {
    test.each(lines(sentences))('%s', (sentence) => {
        expect(wordsOf(write(sentence.replace(/[{}]/g, ''), language))).toBe(wordsOf(sentence.replace(/\{.*?\}/g, '')));
    });
});

test.each([
    ['I am tired period is that normal', english],
    ['I said yes period of course I regret it', english],
    ['it is getting easier period slowly', english],
    ['I cleaned the garage period it took hours', english],
    ['I miss her period', english],
    ['nothing happened period talking helps', english],
    ['le dije que no coma pero insistió', spanish],
    ['siento que nadie me entiende coma ni mi madre', spanish],
])('a mark was probably meant, but in doubt the word stays: %s', (sentence, language) => {
    expect(wordsOf(write(sentence, language))).toBe(wordsOf(sentence));
});
