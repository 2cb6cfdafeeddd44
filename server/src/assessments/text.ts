import { createCatalogue } from '@/platform/catalogue';

export const assessmentText = createCatalogue({
    en: {
        dueSubject: 'A few questions are ready for you',
        dueBody: 'A few questions are ready for you in Leeward. They take about 2 minutes.\n\n{{link}}',
    },
    es: {
        dueSubject: 'Tiene unas preguntas por responder',
        dueBody: 'Tiene unas preguntas por responder en Leeward. Toman unos 2 minutos.\n\n{{link}}',
    },
});
