import { test as base, type BrowserContext, type BrowserContextOptions, expect, type Page } from '@playwright/test';

import { chromiumTrusting } from './chromium';
import { Clinic, type IPerson } from './clinic';
import { openPractice } from './practice';
import { signInFromWelcome } from './signIn';
import { type IStandInProcess, spawnStandIn } from './standInProcess';

/** Every journey starts on this Thursday, at 9:00 AM in New York. */
export const START_TIME = '2027-01-07T14:00:00.000Z';

interface IPractice {
    maya: IPerson;
    sam: IPerson;
    /** Signs Sam in on `page`, and resolves to Maya's phone. */
    signInBoth: () => Promise<Page>;
}

interface IFixtures {
    clinic: Clinic;
    /** Signs the user in on `page`. */
    signIn: (user: { email: string }) => Promise<void>;
    /** Signs the user in on another phone, which shares nothing with `page`. */
    openPhone: (user: { email: string }, options?: BrowserContextOptions) => Promise<Page>;
    practice: IPractice;
    /** Uncaught errors and breaches of the content security policy. Any that are left fail the journey. */
    pageFaults: string[];
}

function recordFaults(context: BrowserContext, faults: string[]): void {
    context.on('weberror', (thrown) => faults.push(thrown.error().stack ?? thrown.error().message));
    context.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) faults.push(message.text());
    });
}

export const test = base.extend<IFixtures, { standIn: IStandInProcess }>({
    standIn: [
        async ({ browserName: _ }, use) => {
            const standIn = await spawnStandIn();
            await use(standIn);
            await standIn.stop();
        },
        { scope: 'worker', timeout: 240_000 },
    ],
    launchOptions: [({ standIn }, use) => use(chromiumTrusting(standIn.certificate)), { scope: 'worker' }],
    baseURL: ({ standIn }, use) => use(standIn.url),

    async clinic({ standIn }, use) {
        const clinic = new Clinic(standIn);
        await clinic.setFaults({});
        await clinic.setClock(START_TIME);
        await use(clinic);
    },
    async pageFaults({ clinic: _ }, use) {
        const faults: string[] = [];
        await use(faults);
        expect(faults, 'the app throws nothing and keeps to its security policy').toEqual([]);
    },
    async context({ context, pageFaults }, use) {
        recordFaults(context, pageFaults);
        await use(context);
    },
    async signIn({ page, clinic }, use) {
        await use(async ({ email }) => {
            await page.goto('/app/');
            await signInFromWelcome(page, clinic, email);
        });
    },
    async openPhone({ browser, clinic, pageFaults }, use) {
        const phones: BrowserContext[] = [];
        await use(async ({ email }, options) => {
            const phone = await browser.newContext(options);
            phones.push(phone);
            recordFaults(phone, pageFaults);
            const page = await phone.newPage();
            await page.goto('/app/');
            await signInFromWelcome(page, clinic, email);
            return page;
        });
        await Promise.all(phones.map((phone) => phone.close()));
    },
    async practice({ clinic, signIn, openPhone }, use) {
        const { maya, sam } = await openPractice(clinic);
        await use({ maya, sam, signInBoth: async () => (await Promise.all([openPhone(maya), signIn(sam)]))[0] });
    },
});
