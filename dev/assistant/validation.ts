import type { IReadExample } from './fitting';

type TJudge = (example: IReadExample) => boolean;

const FOLDS = 10;

/** For each label, how many examples are judged rightly by a fit to the other nine tenths of the batches. */
export function crossValidate(examples: IReadExample[], fit: (others: IReadExample[]) => TJudge): object[] {
    const batches = [...new Set(examples.map(({ batch }) => batch))];
    const foldOf = ({ batch }: IReadExample): number => batches.indexOf(batch) % FOLDS;
    const right = Array.from({ length: FOLDS }, (_, fold) => {
        const isRight = fit(examples.filter((example) => foldOf(example) !== fold));
        return examples.filter((example) => foldOf(example) === fold && isRight(example));
    }).flat();

    return [...new Set(examples.map(({ label }) => label))].map((label) => {
        const count = (some: IReadExample[]): number => some.filter((example) => example.label === label).length;
        const percent = Math.round((1000 * count(right)) / count(examples)) / 10;
        return { label, examples: count(examples), right: count(right), percent };
    });
}
