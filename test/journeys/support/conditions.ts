import { type Page, type ViewportSize } from '@playwright/test';

export interface ICondition {
    viewport: ViewportSize;
    colorScheme?: 'dark';
    language?: string;
    fontScale?: number;
    hasLongNames?: boolean;
    /** Only for a screen with a field. The window is what a keyboard leaves. */
    isTyping?: boolean;
}

export const HARD_CONDITIONS: Record<string, ICondition> = {
    'small-spanish': { viewport: { width: 320, height: 568 }, language: 'es-US', hasLongNames: true },
    'large-dark': { viewport: { width: 430, height: 932 }, colorScheme: 'dark', hasLongNames: true },
    'large-text': { viewport: { width: 375, height: 812 }, fontScale: 1.75 },
    keyboard: { viewport: { width: 360, height: 380 }, isTyping: true },
    wide: { viewport: { width: 1280, height: 800 } },
};

const USUAL_FONT_SIZE = 16;
const LONG_NAMES = { Maya: 'Guadalupe', Okafor: 'Okafor-Villanueva', Sam: 'Maximiliano', Rivera: 'Featherstonehaugh' };

type TUndo = () => Promise<unknown>;

/** Changes the browser's default font size, as its settings do. */
export async function scaleFonts(page: Page, scale: number): Promise<TUndo> {
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: USUAL_FONT_SIZE * scale } });
    return () => browser.send('Page.setFontSizes', { fontSizes: { standard: USUAL_FONT_SIZE } });
}

/** The server is kept from hearing of it, so that the journey's mail stays in the journey's language. */
export async function switchLanguage(page: Page, language: string): Promise<TUndo> {
    const PROFILE = '**/me';
    const prefer = (languages: readonly string[]): Promise<void> =>
        page.evaluate((value) => {
            Object.defineProperty(navigator, 'languages', { value, configurable: true });
            dispatchEvent(new Event('languagechange'));
        }, languages);

    const usual = await page.evaluate(() => navigator.languages);
    await page.route(PROFILE, (route) =>
        route.request().postData()?.includes('phoneLanguage') ? route.fulfill({ status: 409 }) : route.fallback(),
    );
    await prefer([language]);
    return async () => {
        await prefer(usual);
        await page.unroute(PROFILE);
    };
}

/** Rewrites the names on the page alone, since journeys find people by their short ones. */
export async function lengthenNames(page: Page): Promise<TUndo> {
    const restore = await page.evaluateHandle((longNames: Record<string, string>) => {
        const changes: { node: Node; short: string; long: string }[] = [];
        const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
        for (let node = texts.nextNode(); node; node = texts.nextNode()) {
            const short = node.nodeValue ?? '';
            const long = short.replace(/\p{Lu}\p{L}+/gu, (word) => longNames[word] ?? word);
            if (long !== short) changes.push({ node, short, long });
        }
        for (const { node, long } of changes) node.nodeValue = long;
        return () => {
            for (const { node, short, long } of changes) if (node.nodeValue === long) node.nodeValue = short;
        };
    }, LONG_NAMES);
    return () => restore.evaluate((undo) => undo());
}

/** Notes how far everything is scrolled, which a window of another size changes. */
export async function noteScrolling(page: Page): Promise<TUndo> {
    const restore = await page.evaluateHandle(() => {
        const offsets = [...document.querySelectorAll('div')].map((element) => ({ element, top: element.scrollTop }));
        return () => {
            for (const { element, top } of offsets) if (element.scrollTop !== top) element.scrollTop = top;
        };
    });
    return () => restore.evaluate((undo) => undo());
}

/** How much taller the window must be for the screen in front to show without scrolling. */
export function hiddenHeightOf(page: Page): Promise<number> {
    return page.evaluate(() => {
        const front = [...document.querySelectorAll('dialog:modal')].at(-1) ?? document.body;
        const hidden = [...front.querySelectorAll('div')]
            .filter((element) => element.checkVisibility() && getComputedStyle(element).overflowY === 'auto')
            .map(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight);
        return Math.max(0, ...hidden);
    });
}
