import { localeOf, type TLanguage } from '@leeward/core/text/languages';
import { LRUCache } from 'lru-cache';

interface IReader {
    language: TLanguage;
    timeZone: string;
}

const formats = new LRUCache<string, Intl.DateTimeFormat, IReader>({
    max: 200,
    memoMethod: (_key, _stale, { context: { language, timeZone } }) =>
        new Intl.DateTimeFormat(localeOf(language), {
            timeZone,
            weekday: 'long',
            month: 'long',
            day: 'numeric',
            hour: 'numeric',
            minute: '2-digit',
            timeZoneName: 'short',
        }),
});

/** "Tuesday, January 19 at 2:00 PM EST", in the reader's language and zone. */
export function spellInstant(instant: number, reader: IReader): string {
    return formats.memo(`${reader.language} ${reader.timeZone}`, { context: reader }).format(instant);
}
