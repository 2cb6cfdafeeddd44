import { locator, type ISpan } from './patterns';

export type TPairing = [theme: string, companions: string[]];

function areNear(a: ISpan, b: ISpan, characters: number): boolean {
    const between = Math.max(a.start, b.start) - Math.min(a.end, b.end);
    return between > 0 && between <= characters;
}

/** A test for a theme that has one of its companions within so many characters, in words of its own. */
export function pairFinder(pairs: TPairing[], characters: number): (text: string) => boolean {
    const locators = [...new Set(pairs.flat(2))].map((theme) => ({ theme, locate: locator(theme) }));

    return (text) => {
        const found = new Map(locators.map(({ theme, locate }) => [theme, locate(text)]));
        const spansOf = (theme: string): ISpan[] => found.get(theme) ?? [];
        return pairs.some(([theme, companions]) => {
            const others = companions.flatMap(spansOf);
            return spansOf(theme).some((span) => others.some((other) => areNear(span, other, characters)));
        });
    };
}
