import { fileURLToPath } from 'node:url';

import { expect, type Page, test } from '@playwright/test';
import axe from 'axe-core';

const WCAG_2_2_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const FOLDER = new URL('../../../screenshots/', import.meta.url);

/** Waits for the new theme to be drawn, and for whatever fades or slides to arrive. */
async function settle(page: Page): Promise<void> {
    await page.evaluate(async () => {
        for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
        const finite = document.getAnimations().filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
        await Promise.allSettled(finite.map(({ finished }) => finished));
    });
}

async function violationsOn(page: Page): Promise<string[]> {
    const { violations } = await page.evaluate(
        (runOnly) => (window as unknown as { axe: typeof axe }).axe.run({ runOnly, resultTypes: ['violations'] }),
        WCAG_2_2_AA,
    );
    return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary = '' }) => `${id}: ${html}\n${failureSummary}`),
    );
}

/** Checks the screen for accessibility in dark and light. Under `npm run screenshots`, saves both pictures too. */
export async function capture(page: Page, name: string): Promise<void> {
    await test.step(`capture ${name}`, async () => {
        // Evaluated, because the page's content security policy admits no added script.
        await page.evaluate(axe.source);
        for (const colorScheme of ['dark', 'light'] as const) {
            await page.emulateMedia({ colorScheme });
            await settle(page);
            if (process.env.LEEWARD_SCREENSHOTS) {
                await page.screenshot({ path: fileURLToPath(new URL(`${name}.${colorScheme}.png`, FOLDER)) });
            }
            expect.soft(await violationsOn(page), `${name} is accessible in ${colorScheme}`).toEqual([]);
        }
    });
}
