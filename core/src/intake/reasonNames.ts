import { type TReason } from './schemas';
import { type TTranslations } from '../text/languages';

export const reasonNames: TTranslations<TReason> = {
    en: {
        anxiety: 'Anxiety',
        low_mood: 'Low mood',
        stress: 'Stress or burnout',
        sleep: 'Sleep',
        relationships: 'Relationships',
        grief: 'Grief or loss',
        trauma: 'Trauma',
        life_change: 'A life change',
        self_esteem: 'Self-esteem',
        focus: 'Focus',
        eating: 'Eating',
        substances: 'Alcohol or drugs',
        other: 'Something else',
        unsure: 'I’m not sure yet',
    },
    es: {
        anxiety: 'Ansiedad',
        low_mood: 'Ánimo bajo',
        stress: 'Estrés o agotamiento',
        sleep: 'Sueño',
        relationships: 'Relaciones',
        grief: 'Duelo o pérdida',
        trauma: 'Trauma',
        life_change: 'Un cambio de vida',
        self_esteem: 'Autoestima',
        focus: 'Concentración',
        eating: 'Alimentación',
        substances: 'Alcohol o drogas',
        other: 'Otra cosa',
        unsure: 'Aún no lo sé',
    },
};
