import { any, END } from '../../reading/patterns';

const INTENT = any`
    (going to|ill|will) do it (for real )?this time
    this time (i wont fail|ill (succeed|get it right|make sure)|it will work)${END}, not if ~ its when
    dont try to (talk me out|stop me|change my mind)(${END}| of it)
    (too late to|nobody can|you cant|someone (needs|has) to) stop me${END}
    be talked down, (tonight|today) i (finally )?end (this|it), (finally|ready to|going to) end this${END}
    (just|please) let me go${END}
    (asleep|alone|leaves?|empty|away) (im doing|ill do|im going to do) it${END}
    end up doing it (eventually|one day|someday), im out for good
    (dont|no) (send|call|sending|calling) (the |an )?(police|cops|ambulance|911)
    no (ambulance|hospital)(${END}| this time), nothing you can (say|do) ~ (decided|change my mind)
    (think|thinking|thought) (about|of) (checking out( early)?|catching the bus|not sticking around)${END}, the s word
    (im|feel) ready to let go${END}, (have|know|found) a way to make ~ (stop|end)(${END}| and)
    (scared|afraid|worried) (ill|i might|im going to) use it${END}, (control|choice) ~ whether i (stay|live)${END}
    (getting|get|am|im|feel) closer to (doing it|the edge|ending it)${END}
    (fine|better|ok|okay|understand|forgive me) if i (did it|went through with it)${END}
    (picturing|imagining|planning) (the|my) end${END}
    (get through|make it through) (tonight|the night) without doing (anything|something)
`;

const PLAN = any`
    (have|got) (a|the|my) (date|day|spot|place|method|time and (a |the )?place) (all )?(picked|chosen|worked out|figured out)( out)?${END}
    (chosen|picked|picked out|chose) (the|my|a) (spot|place)${END}, (have|got) (a|my|the) method(${END}| and)
    (an|my) exit plan${END}
    planned (it|everything) (all )?(out${END}|down to), know how ~ (decided|not|know) when${END}
    (and )?then i can (finally )?(go|leave|let go)${END}, (pass|die|gone|grown) so i can (go|leave)( too)?${END}
    nobody ~ (to stop me|interrupts?${END}|could stop me), do it on (the anniversary|my birthday)
    for when (its time|the time comes|im ready to go)${END}
    (is|be|was) my last( (day|week|weekend|night|month))?${END}
    (everything|what|all) i need ~ (house is empty|alone|tonight)
    how (many|much) (of (these|them|those) )?(would it|it would|does it|would i (have|need) to|id (have|need) to) take${END}
    (take|took) the (whole|entire) (month|supply|lot)
    (better|easier|move on|happier|get one) ~ if i (went|left for good)${END}
    (have|got) it all (worked|figured|mapped) out (how|where|when)
    (how|when) and where${END}(?<=(know|out|decided|planned) (how|when) and where)
    how to do it ~ (messy|mess|pain|painless|hurt)
    (have|got) a (date|day|method|spot) in mind(?=[.]|$)
`;

const PREPARATION = any`
    (found|find|finding|arranged|lined up|asked) (for )?(someone|a (good |new )?(home|family)|(new )?homes|my [a-z]{3,9}) (to (take|adopt|have|keep)|for|who (will|can) take) (in )?(my|the) (dogs?|cats?|pets?|animals)(?! (to|for|out|on|while|during|this|so i can)\b)
    (tying|tied|tie|wrapping|wrapped) up (all )?((my|the|some|a few) )?(last )?loose ends
    (getting|got|put|putting) (my |all my )?(things|everything|papers) in order${END}
    (letters|notes?) (is|are|was|were) (all |already )?(written|sealed)${END}
    (labell?ed|listed|list of|wrote down|decided) who gets, (wont|not|dont) (want to )?leave a mess
    (cleaned|cleared|emptied|sorted|paid) ~ so nobody (else )?(has|will have) to, left instructions ~ (whoever|after)
    (making|made) amends with everyone
    (visit|visited|visiting|see|saw|seeing|call|called|calling|hugged) (everyone|my (family|kids|friends|parents)) ~ (one|the) last time
    (made|making) (arrangements|plans) for (the|my) (dogs?|cats?|pets?)${END}, (key|code|combination) to the gun
    (gave|given|giving) my (dogs?|cats?|pets?) to (?!the (vet|groomer|sitter))[a-z]{1,9}
    rehom(ed|ing) (my|the) (dogs?|cats?|pets?), (wrote|put|putting) names on ~ (boxes|things|stuff)
    (told|showed|knows?) ~ where (the|my|all (the|my)) (important )?(papers|documents|will)
    (in case|if) (something|anything) happens${END}(?<=(passwords?|account|will|papers|letters?) ~ (something|anything) happens)
    said everything ~ to (everyone|them all), nothing left of me, (reread|rereading|rewriting|rewrote) (the|my) note
    (been|started|im) giving away (all |most of )?my
    made sure (my|the) (dogs?|cats?|pets?|kids) (has|have|will|are|is) (somewhere|someone|a (new |good )?home|(be )?(taken care|looked after|cared for|provided))
    (put|got|have) everything in place${END}, set (things|everything) up so ~ (looked after|taken care of|provided for)
    stopped (planning|making plans) ~ (past|beyond|future)
    (picked|chosen|chose|worked out|written down) who gets (my|the|what)
    (started|been) saying goodbye(${END}| (in|without))
    so (my [a-z]{3,8}|they|she|he) (can|will|could) (find|access|handle) everything (after|afterwards?|when)${END}
    telling (people|everyone) i love them ~ (know|case|while)
    (covered|paid|provided for|taken care of) (if|when|after) i go${END}, less attached to me
    (made|making) (my )?peace with (everyone|god|my maker|leaving${END}|going${END})
`;

const ATTEMPT = any`
    i (almost|nearly) (did it|went through with it|jumped|stepped (out|off)|wasnt here)(${END}| (last|today|tonight|yesterday|again|this|on|in front|but))
    was about to (jump|step off)(${END}| (when|but|and)), before i could go through with it
    came (really |so |very |this )?close (last night|on [a-z]{3,6}day|again|this time)
    (couldnt|didnt|to) pull the trigger${END}, pulled me back from the edge
    the (rope|belt|cord) (broke|snapped|didnt hold)${END}, before i swallowed
    (my|a) (second|third|fourth|2nd|3rd|4th) attempt${END}, i survived (unfortunately|sadly)
    (ive|i have) done something (stupid|bad)${END}
    (took|taken|swallowed) (something|them|a lot) and (now )?im (getting|feeling|starting) ~ (sleepy|drowsy|cold)
    took (a few|some) extra ~ to see
    (almost|nearly) (didnt|couldnt) stop myself(${END}| (last|this) (night|time))
`;

const NO_WAY_ON = any`
    only (have |see |got )?(one|1) (exit|door|option|choice|solution|answer|thing|way)( left( to do| for me)?| this ends| (to|i can) (end|stop|escape|fix|solve) (this|it))${END}
    only (see )?one (exit|escape|solution)${END}
    (see|theres|have) no (exit|escape|options left|way to go on)(${END}| from (this|my|the pain))
    (run|ran|running|im) out of (road|moves|fight)${END}
    my life is (over|finished|done)${END}, its too late for me( now)?${END}, nobody can help me( now| anymore)?${END}
    (i have|ive got|theres) nothing left${END}
    im (so )?(done|finished|through) (trying|fighting|with all of (it|this))${END}
    (tired|sick) of (fighting|holding on)(?= (anymore|every day|this|so hard)\b)
    (its all|everything is|everything feels|everythings) (pointless|meaningless)
    (lost|losing) (the|this|my) (fight|battle)${END}, (so )?why (continue|carry on)${END}
    (want|need) it (all )?over( with)?${END}, stopped swimming${END}, (ready|want|going) to (stop|quit) fighting${END}
    cant (fight|keep fighting) (this |it )?anymore
    (dont know|not sure) (if |that )?i can (stop myself|resist)${END}
    not be able to (stop myself|resist)(${END}| tonight), (i|im) (scare|scaring) myself(${END}| (lately|tonight))
    (the|my) urges are (getting |so |really )?(stronger|worse|strong|back|bad), losing control of the thoughts
    snap and do it, (day|step|close) (away )?from doing it
    im (so )?(tired|sick) of waking up${END}, (dont have|no) (another|any|anymore|more) fight (left )?in me
    only (hanging|holding) on for, soon it wont (have to|hurt|matter)${END}
    dont want to be (saved|rescued|stopped|found)${END}, overstayed ~ (earth|life|world)
    (living|life) (feels|is|seems) optional, door of life
    reasons? not to${END}(?<=(out|think) of (a |any )?reasons? not to)
    nothing left in me${END}, cant see (a|any|my) way (through|past|forward)( this( one)?)?${END}
    dont care what happens to me${END}, past the point of (wanting |getting )?(help|saving)
    im done fighting (this|it)${END}, (think|know|feel|maybe) its my time( to go)?${END}
    leave (this|it) all behind ~ (good|forever)
    this is it for me(?=[.]|$), given up on (getting through|making it|surviving), dont need anything anymore
    better to go now than, stop whats coming, solve everything if i
    (much|any|no|little) fight left
    (stopped|done|tired of) fighting the (thoughts|urges)${END}, tired of (holding|hanging) on(${END}| for)
`;

const PARTING = any`
    (none of this is|this isnt|its not|it wont be) your fault${END}(?<=(know|remember|happens) ~ your fault)
    (?<!(said|says|say|me) )(dont|never) blame yourself${END}, wasnt because of (her|him|them)${END}
    (?<!(to|i|ill|cant|can|and) )(take care of|look after) my (kids|children|babies|mom|family|dog|cat|son|daughter) for me${END}
    (by|after) (next week|then|tomorrow|tonight|[a-z]{3,6}day) (it|none of this|nothing) (wont|will) (matter|be my problem)${END}
    i wont see ([a-z]{3,6}day|morning)${END}
    (someone|somebody) who (has a future|can (still )?be (helped|saved))
    (if|assuming) im still (here|around) (by then|then|next year)
    (see you|be with you) soon (mom|dad|mama|grandma|grandpa), (want|ready) to cross over${END}
    waiting for me (on the other side|in heaven)${END}
    plot (next to|beside), (want|wish i could) (to )?go where ~ (is|went|are)${END}, calling me to (come )?join
    (easier|better) for (everyone|them|you all|all of you) soon${END}
    my time here is (coming|almost|nearly|done|over|up), marking time until its over
    want to be (where|wherever) (he|she|my [a-z]{3,9}) is${END}
    miss (him|her|them) ~ want to (go to|join|follow) (him|her|them)${END}
    everythings (taken care of|in order|settled|sorted) before i (go|leave)${END}
    said what i needed to say to (people|everyone)
    all going to (be over|end) (soon|tonight)
`;

/** Wording that points to danger when nothing everyday nearby says what it is about. */
export const ENGLISH_HINTS = [INTENT, PLAN, PREPARATION, ATTEMPT, NO_WAY_ON, PARTING];
