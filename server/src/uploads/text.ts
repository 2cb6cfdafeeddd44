import { type TTranslations } from '@leeward/core/text/languages';
import {
    MAX_IMAGE_MEGABYTES,
    MAX_IMAGE_MEGAPIXELS,
    MAX_UPLOADS_KEPT,
    MAX_UPLOADS_PER_DAY,
} from '@leeward/core/uploads/policy';
import { type uploadRefusals } from '@leeward/core/uploads/refusals';
import { UPLOAD_FIELD } from '@leeward/core/uploads/schemas';

export const refusals: TTranslations<keyof typeof uploadRefusals> = {
    en: {
        image_missing: `No photo arrived. Send one, as multipart form data in the field “${UPLOAD_FIELD}”.`,
        image_too_large: `That photo is larger than ${MAX_IMAGE_MEGABYTES} MB. Please choose a smaller one.`,
        image_too_many_pixels: `That photo has more than ${MAX_IMAGE_MEGAPIXELS} megapixels. Please choose a smaller one.`,
        image_wrong_type: 'That file isn’t a JPEG or PNG photo. Please choose another.',
        image_damaged: 'That photo is damaged or incomplete. Please take it again, or choose another.',
        uploads_full: `Your account already holds ${MAX_UPLOADS_KEPT} photos, which is its limit. Please call the clinic.`,
        too_many_uploads: `You can send ${MAX_UPLOADS_PER_DAY} photos a day. Please try again tomorrow.`,
    },
    es: {
        image_missing: `No llegó ninguna foto. Envíe una, como formulario multipart en el campo «${UPLOAD_FIELD}».`,
        image_too_large: `Esa foto pesa más de ${MAX_IMAGE_MEGABYTES} MB. Elija una más pequeña.`,
        image_too_many_pixels: `Esa foto tiene más de ${MAX_IMAGE_MEGAPIXELS} megapíxeles. Elija una más pequeña.`,
        image_wrong_type: 'Ese archivo no es una foto JPEG ni PNG. Elija otro.',
        image_damaged: 'Esa foto está dañada o incompleta. Tómela de nuevo o elija otra.',
        uploads_full: `Su cuenta ya tiene ${MAX_UPLOADS_KEPT} fotos, que es el límite. Llame a la clínica.`,
        too_many_uploads: `Puede enviar ${MAX_UPLOADS_PER_DAY} fotos al día. Inténtelo de nuevo mañana.`,
    },
};
