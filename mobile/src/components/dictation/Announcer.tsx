import { useAnnouncement } from '@/components/ui';

/** Says a text to screen readers alone, whenever it changes. */
export function Announcer({ text }: { text: string | undefined }): null {
    useAnnouncement(text);
    return null;
}
