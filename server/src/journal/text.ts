import { type journalRefusals } from '@leeward/core/journal/refusals';
import { type TTranslations } from '@leeward/core/text/languages';

export const refusals: TTranslations<keyof typeof journalRefusals> = {
    en: { entry_deleted: 'That entry has been deleted.' },
    es: { entry_deleted: 'Esa entrada fue eliminada.' },
};
