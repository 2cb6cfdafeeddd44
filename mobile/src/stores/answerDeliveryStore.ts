import { create } from 'zustand';

/** From the least reassuring to the most. */
const DELIVERIES = ['waiting', 'sending', 'sent'] as const;

export type TDelivery = (typeof DELIVERIES)[number];
type TDeliveries = Record<string, TDelivery>;

/** How far each crisis answer of this sign-in has got on its way to the care team. */
export const useAnswerDeliveryStore = create<TDeliveries>(() => ({}));

/** Says `sent` only when every one was. */
export function overallDelivery(deliveries: TDeliveries): TDelivery | undefined {
    return DELIVERIES.find((delivery) => Object.values(deliveries).includes(delivery));
}
