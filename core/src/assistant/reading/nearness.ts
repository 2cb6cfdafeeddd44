import { locator, type ISpan, type TLocator } from './patterns';

export type TPairing = [theme: string, companions: string[]];
export type TWeighted = [weight: number, themes: string[]];

function areNear(a: ISpan, b: ISpan, characters: number): boolean {
    const between = Math.max(a.start, b.start) - Math.min(a.end, b.end);
    return between > 0 && between <= characters;
}

/** For each pairing, the places where its theme has a companion within so many characters, in words of its own. */
export function pairLocators(pairs: TPairing[], characters: number): TLocator[] {
    return pairs.map(([theme, companions]) => {
        const locateTheme = locator(theme);
        const companionLocators = companions.map(locator);
        return (text) => {
            const others = companionLocators.flatMap((locate) => locate(text));
            return locateTheme(text).filter((span) => others.some((other) => areNear(span, other, characters)));
        };
    });
}

/** The places where themes within so many characters, each counted once and not all of weight 1, reach the threshold. */
export function clusterLocator(weighted: TWeighted[], threshold: number, characters: number): TLocator {
    const locators = weighted.flatMap(([weight, themes]) =>
        themes.map((theme) => ({ weight, locate: locator(theme) })),
    );

    return (text) => {
        const found = locators.map(({ weight, locate }) => ({ weight, spans: locate(text) }));
        const weightAround = (span: ISpan): number =>
            found
                .filter(({ spans }) => spans.some((other) => other === span || areNear(span, other, characters)))
                .reduce((sum, { weight }) => sum + weight, 0);
        const centres = found.flatMap(({ weight, spans }) => (weight > 1 ? spans : []));
        return centres.filter((span) => weightAround(span) >= threshold);
    };
}

/** A test for something that stands at least once with no excuse within so many characters. */
export function unlessNear(locate: TLocator, locateExcuses: TLocator, characters: number): (text: string) => boolean {
    return (text) => {
        const spans = locate(text);
        const excuses = spans.length > 0 ? locateExcuses(text) : [];
        return spans.some((span) => !excuses.some((excuse) => areNear(span, excuse, characters)));
    };
}
