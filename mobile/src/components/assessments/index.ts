export { AnswerList } from './AnswerList';
export { DueQuestionnaires, QuestionnaireRow, useDueQuestionnaireRows } from './DueQuestionnaires';
export { Questionnaire } from './Questionnaire';
export { ResultList } from './ResultList';
export { ScoreSummary } from './ScoreSummary';
export { TrendCard, Trends } from './Trends';
export { useWording } from './useWording';
