import { type TPaymentMode, type TPriceList, type TPrices } from './schemas';

interface IPayer {
    paymentMode: TPaymentMode;
    /** This client's own copay, in place of the clinic's usual one. */
    copayCents: number | null;
}

export function pricesFor({ paymentMode, copayCents }: IPayer, priceList: TPriceList): TPrices {
    const hasOwnCopay = paymentMode === 'insurance' && copayCents !== null;
    return hasOwnCopay ? { therapy50: copayCents, checkin25: copayCents } : priceList[paymentMode];
}
