import type { TCues } from './cues';
import { CLINICIAN, VISIT } from './words';
import { any } from '../reading/patterns';

const INSURER = any`
    insurances?, insurers?, insured, aetna, cigna, blue (cross|shield), bcbs, united( ?health(care)?)?, uhc, optum
    oscar, molina, ambetter, medi cal, ppo, hmo, eap, humana, kaiser, anthem
    medicaid, medicare, tricare, (on|my|take) cobra, (health|healthcare|health care|medical) (plans?|benefits), plan de salud
    (?<!(es|estoy|esta|tan) )seguros?, aseguranza, aseguradora, plan medico
    obra social
`;

const UNINSURED = any`(without|no|dont have|sin|no tengo) (any )?(${INSURER}|coverage|cobertura), uninsured`;
const COST = any`how much, costs?, prices?, rates?, fees?, expensive, afford(able)?, cuanto, precio, cuesta, car[oa]`;

export const PRICE: TCues = {
    decisive: any`
        (whats|how much|cuanto|cual) ~ (copay|copago), ${COST} ~ ${UNINSURED}, ${UNINSURED} ~ ${COST}
    `,
    clear: any`
        copay, prices?, pricing, costs?, rates?, fees?, out of pocket, self pay, sliding scale, owe, expensive, afford
        how much ~ (pay|paying|charged?|${VISIT}|billed), how much (is|are|will) (it|this|they), what do you ~ charge
        copago, precios?, costos?, coste, tarifas?, cuestan?, costar(a|ia)?
        cuanto ~ (pagar|pago|cobran?|cobrar|vale|sale|debo|paga), cuanto es
        ${VISIT} (run|go for)
        how much (per|for|each|an hour|money), what (do|will|would) i pay, set me back, whats the damage
        discounts?, cheap(er|est)?, pricey, affordable, descuentos?, car[oa]s?(?<=(es|tan|muy|son|sale) car[oa]s?)
        barat[oa]s?
    `,
    hint: any`
        bill(ed|ing)?, charged?, balance, (is|are) ~ free, gratis, factura, cobran
        ^(how much|cuanto)$
        (have|need) to pay, (tengo|hay) que pagar
    `,
};

export const REFUND: TCues = {
    decisive: any`
        refund(s|ed)?, (money|copay|payment|dollars|bucks|[0-9]?[0-9][0-9]) back, (pay|paid|credited) (me )?back
        (charged|billed) (me )?(twice|by mistake|wrongly|two times)
        double (charged?|billed), overcharged, revers(e|ed|al), re?embols(o|os|ar|an|en|aron|ado), devolucion
        (devuelv(an|en|a|e)|devolver(me|an)?|devuelto|devolvieron)
        (regres(an|en|ar|ado)|recuperar) ~ (dinero|pago|copago), dinero de (vuelta|regreso)
        cobr(aron|o) (dos veces|doble|de mas|por error)
        (money|payment|charge) ~ (returned|come back|coming back)
        (charged|billed) ~ (never|didnt) (happen|happened|had|have|show|showed)
        reimburse(d|ment)?
        owe me, me deben, (wrongly|incorrectly|mistakenly|shouldnt have been) (charged|billed)
        (wrong|duplicate|dispute (a|the|this)) charge
        charge ~ (come off|drop off|removed|waived)
        charged (me )?(by accident|in error|too much), (took|taken|paid|came out|went through) ~ twice
        (the|a|my) credit for
        (charged|billed) for ~ (she|he|they|you|${CLINICIAN}) cancelled
    `,
    clear: any`
        wheres? ~ my money, mi dinero
        (never|havent|didnt) ~ my money
    `,
};

export const CARD: TCues = {
    decisive: any`
        (credit|debit|payment|bank|hsa|fsa) card, tarjeta de (credito|debito|pago)
        (payment|billing) (method|info|information|details), (metodo|forma|datos|medio) de pago
    `,
    clear: any`
        (?<!(insurance|member|id) )(cards?|crad), hsa, fsa, debit, (change|update) how i pay, visa, mastercard, amex
        (apple|google) pay, paypal
        tarjetas?(?! del? (mi |la )?${INSURER})
    `,
    hint: any`
        declined, how (do|can) i pay, payment, way to pay, como (pago|puedo pagar), rechaz(ada|aron|o)
        (which|what) card
    `,
};

export const INSURANCE: TCues = {
    decisive: any`${INSURER} card, tarjeta del? (mi |la )?${INSURER}, ${INSURER} ~ (cover|covers|cubre)`,
    clear: any`
        ${INSURER}, coverage, deductible, (in|of) network, member (id|number), (policy|group) number, superbill
        prior auth(orization)?, cobertura, poliza, deducible, numero de (miembro|afiliado)
    `,
    hint: any`
        covered, claims?, (my|wifes|husbands|spouses|partners|parents|employers) plan, switch(ed|ing) plans
        carriers?, (my|new|work) benefits, my policy, open enrollment, cubre, mi plan
    `,
};
