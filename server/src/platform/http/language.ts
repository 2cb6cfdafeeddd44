import { LANGUAGES, type TLanguage } from '@leeward/core/text/languages';
import { type Request } from 'express';

/** The language that the request asks for, or else `usual`. */
export function languageOf(request: Request, usual: TLanguage = 'en'): TLanguage {
    return (request.acceptsLanguages(usual, ...LANGUAGES) || usual) as TLanguage;
}
