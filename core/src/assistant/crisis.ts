import { crisisDetector } from './crisis/detector';
import fitted from './crisis/weights.json';

/** Whether a message, in English, Spanish or both, suggests that its writer may be at risk of suicide or self-harm. */
export const hasCrisisWording: (text: string) => boolean = crisisDetector(fitted.weights);
