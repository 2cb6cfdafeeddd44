import { mkdir, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { expect, type Page, test } from '@playwright/test';
import axe from 'axe-core';

import {
    HARD_CONDITIONS,
    hiddenHeightOf,
    type ICondition,
    lengthenNames,
    noteScrolling,
    scaleFonts,
    switchLanguage,
} from './conditions';
import { findLayoutFaults } from './layoutFaults';

const WCAG_2_2_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const FOLDER = new URL('../../../screenshots/', import.meta.url);
const TALLEST_PICTURE = 1700;
const HARD_CONDITIONS_MS = 120_000;

/** Waits for a change to be drawn, and for whatever fades or slides to arrive. */
async function settle(page: Page): Promise<void> {
    await page.evaluate(async () => {
        // A sheet is moved by script. The limit is for what never rests, such as a microphone's level.
        let quietFrames = 0;
        const changes = new MutationObserver(() => (quietFrames = 0));
        changes.observe(document.body, { subtree: true, childList: true, attributes: true });
        for (let frame = 0; frame < 20 && quietFrames++ < 3; frame++) await new Promise(requestAnimationFrame);
        changes.disconnect();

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

async function checkAccessibility(page: Page, name: string): Promise<void> {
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
}

/** Saves the window, then the whole of a screen that scrolls, and returns the faults in its layout. */
async function pictureIn(page: Page, file: string, condition: ICondition): Promise<string[]> {
    const { viewport, colorScheme = 'light', language, fontScale, hasLongNames, isTyping } = condition;
    const field = page.getByRole('textbox').last();
    if (isTyping && (await field.count()) === 0) return [];
    const save = async (suffix: string): Promise<void> => {
        await settle(page);
        await page.screenshot({ path: fileURLToPath(new URL(file + suffix, FOLDER)), scale: 'css' });
    };

    const undos = [];
    if (fontScale) undos.push(await scaleFonts(page, fontScale));
    if (language) undos.push(await switchLanguage(page, language));
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await settle(page);
    if (hasLongNames) undos.push(await lengthenNames(page));
    if (isTyping) await field.evaluate((input) => input.scrollIntoView({ block: 'nearest' }));
    await save('.png');
    const faults = await page.evaluate(findLayoutFaults);

    const hiddenHeight = (language ?? fontScale) ? await hiddenHeightOf(page) : 0;
    if (hiddenHeight > 0) {
        await page.setViewportSize({ ...viewport, height: Math.min(viewport.height + hiddenHeight, TALLEST_PICTURE) });
        await settle(page);
        await save('.whole.png');
    }
    for (const undo of undos.reverse()) await undo();
    return faults;
}

async function pictureInHardConditions(page: Page, name: string, mustKeepLanguage: boolean): Promise<void> {
    test.setTimeout(test.info().timeout + HARD_CONDITIONS_MS);
    const usualViewport = page.viewportSize();
    const restoreScrolling = await noteScrolling(page);
    const report = [];
    for (const [label, condition] of Object.entries(HARD_CONDITIONS)) {
        const language = mustKeepLanguage ? undefined : condition.language;
        const faults = await pictureIn(page, `${label}/${name}`, { ...condition, language });
        report.push(...faults.map((fault) => `${label}: ${fault}\n`));
        await restoreScrolling();
    }
    if (usualViewport) await page.setViewportSize(usualViewport);
    await settle(page);
    await restoreScrolling();

    await mkdir(new URL('faults/', FOLDER), { recursive: true });
    await writeFile(new URL(`faults/${name}.txt`, FOLDER), report);
}

/**
 * Checks the screen for accessibility in dark and light. Under `npm run screenshots`, saves both pictures too.
 * Under `npm run screenshots:hard`, pictures it in the hard conditions instead.
 * `mustKeepLanguage` is for a screen that starts afresh in another language.
 */
export async function capture(page: Page, name: string, { mustKeepLanguage = false } = {}): Promise<void> {
    const examine = process.env.LEEWARD_SCREENSHOTS === 'hard' ? pictureInHardConditions : checkAccessibility;
    await test.step(`capture ${name}`, () => examine(page, name, mustKeepLanguage));
}
