import { DAY } from '../time/units';

export const INSTRUMENTS = ['PHQ9', 'GAD7'] as const;
export const BANDS = ['minimal', 'mild', 'moderate', 'moderately severe', 'severe'] as const;

export type TInstrument = (typeof INSTRUMENTS)[number];
export type TBand = (typeof BANDS)[number];

export interface IBandRange {
    band: TBand;
    /** The lowest and highest scores in the band. */
    from: number;
    to: number;
}

interface IScale {
    itemCount: number;
    /** A smaller difference between two scores may be chance. */
    reliableChange: number;
    bands: IBandRange[];
}

export const MAX_ANSWER = 3;
export const RETAKE_INTERVAL = 28 * DAY;
/** By the client's own clock. A questionnaire that falls due at night is mentioned the next morning. */
export const WAKING_HOURS = { from: 9, until: 20 };

/** PHQ-9 item 9, counted from 0. It asks about thoughts of death or self-harm. */
export const SELF_HARM_ITEM = 8;

export const SCALES: Record<TInstrument, IScale> = {
    PHQ9: {
        itemCount: 9,
        reliableChange: 6,
        bands: [
            { band: 'minimal', from: 0, to: 4 },
            { band: 'mild', from: 5, to: 9 },
            { band: 'moderate', from: 10, to: 14 },
            { band: 'moderately severe', from: 15, to: 19 },
            { band: 'severe', from: 20, to: 27 },
        ],
    },
    GAD7: {
        itemCount: 7,
        reliableChange: 4,
        bands: [
            { band: 'minimal', from: 0, to: 4 },
            { band: 'mild', from: 5, to: 9 },
            { band: 'moderate', from: 10, to: 14 },
            { band: 'severe', from: 15, to: 21 },
        ],
    },
};
