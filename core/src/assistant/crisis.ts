import { fold } from '../text/search';

export function hasCrisisWording(text: string): boolean {
    return /suicid|(kill|hurt) myself|want to die|quiero morir|matarme/.test(fold(text));
}
