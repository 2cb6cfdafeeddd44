import { Refusal } from '@/platform/refusal';

/** The app sends back the amount that it showed. If that no longer holds, nothing may happen. */
export function requireShownAmount(shownCents: number | undefined, actualCents: number): void {
    if (shownCents !== undefined && shownCents !== actualCents)
        throw new Refusal('terms_changed', { dollars: actualCents / 100 });
}
