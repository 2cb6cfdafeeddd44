import { z } from 'zod';

import { instant } from '../api/fields';
import { LANGUAGES } from '../text/languages';

/** Paragraphs that the clinic publishes, as any editor may have saved them. */
export function paragraphs(maxLength: number): z.ZodString {
    return z
        .string('required')
        .overwrite((text) => text.replace(/\r\n?|\f/g, '\n'))
        .trim()
        .max(maxLength, 'tooLong')
        .regex(/^(?:[^\p{Cc}\p{Cs}]|[\n\t])*$/u, 'plainText');
}

export const consentText = paragraphs(30_000).min(1, 'required');

const documentsSchema = z.object({ telehealth: consentText, privacy: consentText });

/** The telehealth consent and the privacy notice, as plain text with a blank line between paragraphs. */
export const consentTextsSchema = z.object({ en: documentsSchema, es: documentsSchema.optional() });

export const consentSchema = z
    .object({
        version: z.int(),
        publishedAt: instant,
        /** English, where the clinic has no text in the language asked for. */
        language: z.enum(LANGUAGES),
        telehealth: z.string(),
        privacy: z.string(),
    })
    .meta({ id: 'Consent' });

export type TConsentTexts = z.infer<typeof consentTextsSchema>;
export type TConsent = z.infer<typeof consentSchema>;
