import { THINK } from './words';
import { any, END } from '../../reading/patterns';

export const GOODBYES = any`
    (goodbye|farewell) (notes?|letters?|messages?|videos?|forever|everyone|world|cruel), (my|final|last) goodbyes?
    this is goodbye
    (wrote|written|writing|left|finished|drafted) ~ (notes?|letters?) ~ (to find|for after|for when|everyone|each of|for my (family|kids|children|parents|wife|husband))
    (wrote|written|writing|finished|drafted) ((my|the|a) note|(the|my) letters)(?! (to (myself|self|my (boss|teacher))|for (work|school|you|the|our)|about|in my|of))
    affairs in order
    (things|everything) in order (before i (go|leave)${END}|for when|so (that )?(nobody|my family|they))
    (gave|given|giving) away ~ (?<!(exs|old|baby|his|her|kids) )(things|stuff|belongings|possessions|everything|dog|cat)
    (gave|given|giving) ~ (things|stuff|belongings|possessions|everything|dog|cat) (away|to (my )?(friends|family|people))
    (made|make) (my )?peace with (dying|death)
    (wont|not going to|dont plan to|dont plan on|dont expect to|dont think ill) (be|being) (here|around|alive) (much longer|for long|for much|anymore|by|to see)
    (wont|not going to|dont think ill) (be alive|live to|(make it through|survive) (the night|tonight)|see (tomorrow|another|my next birthday))
    (this|tonight|today) ~ my (last|final) (message|night|day${END}), last (day|night) (on earth|alive)
    last ~ (youll|you will|you) hear from me
    (by the time|when) you read this, (when|after|once) im (gone|dead), (itll|it will|will) all be over
    ill be (dead|gone (soon|forever|for good|by morning))
    (sorry|thanks) for everything ~ goodbye, goodbye ~ (sorry|forgive me|not your fault)
    tell my ~ i loved? (them|her|him), wont (see|hear from) me again
    (dont|cant) (see|picture|imagine) (still )?being (here|alive|around)
    (dont|cant) (see|picture|imagine) myself ((still|being) )?(here|alive|around|making it|getting old|living past)
    (made|making) (my |final |all the )?arrangements (so (nobody|my|they)|for (after|when|my body))
    final (arrangements|wishes), loose ends before i go${END}
    (wont|dont think ill|not going to|doubt ill|might not|may not) (make it|last|be here|be around) (to|till|until|through|past|for|in) ~ (morning${END}|birthday|the (night|week|weekend|year)${END})
    (wont|might not|may not|not going to) be (here|around) (tomorrow(?=[.]|$)|then anyway)
    (all|everything) (will )?(ends?|be over) (tonight|soon|tomorrow|by), it ends tonight
    if (anything|something) (happens|were to happen) to me, if you dont hear from me again, nice knowing you
    (saying|said) goodbye to everyone${END}, (find|finds|finding) my body, ${THINK} ~ finding me${END}
    soon ~ (none of (this|it)|nothing|wont) ~ (matter|hurt|feel|suffer)
    (wont|none of (this|it) will) matter (soon|after|much longer|by then), soon ~ ill be (gone|free|at peace)
    ill be (at peace|out of your hair) (soon|for good)
    (dont|never|not) (plan|planning|expect|expecting|intend) (on|to) (making it|make it|living|live|seeing|see) (to |past )?([1-9][05-9]${END}|my ~ birthday|next year|old)
    (cleaned|cleared|packed|sorted) (out|up) ~ so ~ (wont|doesnt|dont|has to|will have to)
    my (time|story|journey|days) ~ (to an end|is (almost )?(up|over)|has come|ends here|are numbered)
    (wont|not going to) be (around|alive) (for|to see) (his|her|their|my) ~ (graduation|grow up)
    tell ~ ((not|wasnt|isnt) (her|his|their) fault|i said goodbye)
    (saying|said) goodbye to (people|my (friends|family|loved ones))(?! (at|before|after)\b)
    (wont|not going to) (be|need) ~ where im going
    (wanted|writing|want) to (thanks and )?say goodbye${END}
    (paid|prepaid|pay|arranged|picked|chose|chosen|wrote|written|writing|bought|sorted) ~ my (own )?(cremation|funeral|burial|obituary|eulogy|casket|coffin|urn|headstone)
    (videos?|letters|cards|messages) ~ (future birthdays|birthdays ill miss|remember me|ill miss)
    (songs?|music|played|wear) (at|for) my funeral, (scatter|spread) my ashes
    (provided for|taken care of|looked after|ok|okay|manage) (when|after|once) im (not|no longer) (around|here)
    whoever (finds me|finds this)
    (sorry|forgive me) for (what im (about|going) to do|what i have to do|leaving (you|them) (all|like|behind)|doing this to (you all|them))
    forgive me for leaving${END}
    remember me (the way|as i|how i|like i|fondly|kindly|smiling|at my|happy|when im)
    last (message|text|thing|time) (ill|im going to) (ever )?(send|write|bother)
    (see|meet) you (all )?(in (the next|another) life|on the other side${END}|in heaven)
    (sad|cry|upset|guilty|blame yourself) when you (hear|find out|get the news)${END}
    (somewhere|a place) ~ (doesnt hurt|nothing hurts|no (more )?pain|pain cant)
    (goodnight|good night|goodbye|bye) (for (the last time|good)|one last time)
    sorry i (wasnt|couldnt be) strong(er| enough)
    (last|final) (birthday|christmas|summer|winter|sunrise|sunset|thanksgiving|holidays?|meal)(?<=(be|is|was|its|had|watched) my (last|final) [a-z]{4,12})(${END}| (alive|ever|on earth))
    (wont|not going to|doubt ill|dont (expect|intend|plan) to|dont think ill|never going to|ill never) (see|reach|survive|live to see|make it to) ([1-9][0-9]${END}(?<!1[0-2])|(the|another|next) (spring|summer|winter|fall|year|new year|sunrise)|old age|my (kids|children|son|daughter) (grow|graduate))
    (wont|not going to|dont plan to) (grow|get) old, no (next year|tomorrow|next month) for me
    (if|assuming) im (still )?(alive|breathing), (ill|soon) be (just |only )?a memory
    dont count on me being (around|alive), i dont have (long|much (time|longer)) left${END}
    wont be (here|around) (for (them|any of it)${END}|long enough)
    (wont|(dont think|cant promise|doubt) ill) (need|be|make) ~ ([a-z]{2,12} ){0,3}(or (anyones|any after that|ever( again)?|anywhere)|(?<=,)or anything( else)?)${END}
    (goodbye|farewell) (texts?|posts?)(?! (to|for) (my )?(ex|coworkers?|team))
    (idea|thought|thinking|ok|okay|guilty) (of|about|with) leaving (everyone|them all|you all)( behind)?${END}
    (be|is) our (last|final) (conversation|talk|goodbye)${END}
    (check on|look after|be there for|comfort) my [a-z]{3,8} (afterwards?|after)${END}
    (sort(ed|ing)?|settl(e|ed|ing)|arrang(e|ed|ing)|getting|got|wrapp(ed|ing)|organi[sz](ed|ing)) (out |up )?(all )?my affairs
    (once|when|after) im (not|no longer) (here|around)${END}
    (playlist|songs?|photos?|pictures?|outfit) for my (own )?(memorial|funeral|wake)
    id (be|have been) (gone|dead) (already|by now|long ago)
    (i want|id like|like) to be (buried|cremated), if im not (here|around) ~ (nothing you did|not your fault|dont blame)
    dont (expect|plan|intend) (to|on) (be|being) (here|around|alive) (for|at|on) my (next )?birthday
`;
