import { capture, expect, test } from './support';
import { button, tab, text } from './support/locators';
import { addClientNamed, bookAndPay, jan, openPractice } from './support/practice';

const chooseTime = (page, name, label) => page.getByRole('combobox', { name }).last().selectOption({ label });
const typeDate = (page, name, date) => page.getByRole('textbox', { name }).fill(date);

async function save(page) {
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog')).toBeHidden();
}

test('A new provider sets hours and days off, and a client’s open times follow', async ({
    page,
    clinic,
    signIn,
    openPhone,
}) => {
    const maya = await clinic.addProvider();
    const [client] = await Promise.all([openPhone(await clinic.addClient(maya)), signIn(maya)]);
    const dayOnOffer = (day) => button(client, new RegExp(`^${day} January`));
    await client.goto('/app/book');

    await expect(text(page, 'No sessions today')).toBeVisible();
    await capture(page, 'today-empty');
    await button(page, /^Set your hours/).click();
    await capture(page, 'hours-empty');

    await test.step('weekly hours, copied, through a mistake and a failed save', async () => {
        await button(page, 'Add hours on Monday').click();
        await chooseTime(page, 'Until', '8:00 AM');
        await expect(text(page, 'The end must be after the start.')).toBeVisible();
        await expect(button(page, 'Save')).toBeDisabled();
        await capture(page, 'hours-day-invalid');
        await chooseTime(page, 'Until', '12:00 PM');
        await button(page, 'Add hours').click();
        for (const day of ['Tue', 'Wed', 'Thu']) await button(page, day).click();
        await capture(page, 'hours-day');

        await clinic.setFaults({ api: { mode: 'refuse', path: '/availability', times: 1 } });
        await button(page, 'Save').click();
        await expect(text(page, 'Saving didn’t finish')).toBeVisible();
        await capture(page, 'hours-not-saved');
        await save(page);
        await expect(dayOnOffer('Thu 14')).toHaveAccessibleName(/22 times/);

        await button(page, 'Monday, 1 – 5 PM').click();
        await button(page, 'Remove 1 – 5 PM').click();
        await save(page);
        await dayOnOffer('Mon 11').click();
        await expect(button(client, /^\d+:\d\d [AP]M$/)).toHaveCount(9);
        await expect(button(client, /^\d+:\d\d [AP]M$/).last()).toHaveText('11:00 AM');

        await button(page, 'Add hours on Friday').click();
        await chooseTime(page, 'From', '10:45 PM');
        await chooseTime(page, 'Until', 'Midnight');
        await save(page);
        await expect(dayOnOffer('Fri 15')).toHaveAccessibleName(/ 2 times/);
    });

    await test.step('days off and other hours', async () => {
        await button(page, 'Add days off or other hours').click();
        await typeDate(page, 'First day', '1/18/2027');
        await typeDate(page, 'Last day', 'Jan 20 2027');
        await capture(page, 'hours-days-off');
        await save(page);
        await expect(dayOnOffer('Wed 20')).toBeDisabled();

        await button(page, 'Add days off or other hours').click();
        await typeDate(page, 'First day', '1/23/2027');
        await tab(page, 'Other hours').click();
        await chooseTime(page, 'Until', '10:00 AM');
        await capture(page, 'hours-other');
        await save(page);
        await expect(dayOnOffer('Sat 23')).toHaveAccessibleName(/ 1 time/);
        await expect(button(page, /^Mon, Jan 18 – Wed, Jan 20/)).toContainText('3 days off');
        await capture(page, 'hours');

        await clinic.setFaults({ api: { mode: 'delay', path: '/availability', times: 1 } });
        await button(page, 'Remove Saturday, January 23').click();
        await button(page, 'Remove Mon, Jan 18 – Wed, Jan 20').click();
        await expect(button(page, /^Remove/)).toHaveCount(0);
        await expect(dayOnOffer('Wed 20')).toBeEnabled();
        await expect(dayOnOffer('Sat 23')).toBeDisabled();
    });

    await page.context().setOffline(true);
    await expect(button(page, 'Add hours on Monday')).toBeDisabled();
    await capture(page, 'hours-offline');
});

test('On a sick day, a provider cancels the day’s sessions together with one note', async ({
    page,
    clinic,
    signIn,
    openPhone,
}) => {
    const { maya, sam } = await openPractice(clinic);
    const jordan = await addClientNamed(clinic, maya, 'Jordan Lee');
    const alex = await addClientNamed(clinic, maya, 'Alex Moreno');
    await bookAndPay(clinic, sam, jan(8, '10:00'));
    await bookAndPay(clinic, jordan, jan(8, '13:00'));
    await bookAndPay(clinic, alex, jan(8, '16:00'));
    const moving = await clinic.addAppointment(alex, jan(8, '14:00'));
    await clinic.setClock(jan(8, '07:00'));
    const [client] = await Promise.all([openPhone(sam), signIn(maya)]);
    await button(client, /^Today, 10:00 AM/).click();

    await tab(page, 'Hours').click();
    await button(page, 'Add days off or other hours').click();
    await save(page);
    await page.getByRole('checkbox', { name: 'Select all' }).check();
    await page.getByRole('checkbox', { name: '4:00 PM' }).uncheck();
    await capture(page, 'outside-hours');
    await button(page, 'Cancel 3 sessions').click();
    await clinic.callAs(alex, 'moveAppointment', { params: moving, body: { startAt: jan(11, '14:00') } });
    const sheet = page.getByRole('dialog');
    await expect(sheet, 'a session that was moved meanwhile drops out').toContainText('Cancel 2 sessions?');
    await expect(sheet).toContainText('$50.00');
    await sheet.getByRole('textbox').fill('I’m unwell today. I’m sorry for the short notice.');
    await capture(page, 'cancel-sessions');
    await button(sheet, 'Cancel 2 sessions').click();

    await expect(text(client, 'Cancelled by provider')).toBeVisible();
    await expect(text(client, 'I’m unwell today.').first()).toBeVisible();
    await button(page, 'Done').click();
    await expect(button(page, /^1 session outside your hours/)).toBeVisible();
    await capture(page, 'hours-outside');
    for (const [person, refundedCents] of [
        [sam, 2500],
        [jordan, 2500],
        [alex, 0],
    ]) {
        await expect.poll(() => clinic.gatewayTotals(person)).toEqual({ chargedCents: 2500, refundedCents });
    }
});

test('A provider marks a no-show, then refunds the charge that was kept', async ({ page, clinic, signIn }) => {
    const { maya, sam } = await openPractice(clinic);
    const { id } = await bookAndPay(clinic, sam, jan(8, '10:00'));
    await clinic.setClock(jan(8, '10:15'));
    await clinic.callAs(maya, 'joinSession', { params: { id } });
    await signIn(maya);

    await button(page, /^Sam Rivera/).click();
    await button(page, 'Mark as no-show').click();
    const dialog = page.getByRole('dialog');
    await expect(dialog).toContainText('The $25 charge is kept.');
    await capture(page, 'no-show');
    await button(dialog, 'Mark as no-show').click();
    await expect(text(page, /^No-show$/)).toBeVisible();
    await expect(button(page, 'Refund $25')).toBeVisible();
    await expect(button(page, 'Cancel appointment')).toBeHidden();
    expect(await clinic.gatewayTotals(sam)).toEqual({ chargedCents: 2500, refundedCents: 0 });
    await capture(page, 'provider-appointment-missed');

    await button(page, 'Refund $25').click();
    await expect(button(dialog, 'Refund $25')).toBeDisabled();
    await dialog.getByRole('textbox', { name: 'Reason' }).fill('A family emergency.');
    await capture(page, 'refund');
    await button(dialog, 'Refund $25').click();

    await expect(page.getByRole('listitem').first()).toContainText(/Refund of \$25.*A family emergency/);
    await expect(button(page, 'Refund $25')).toHaveCount(0);
    await expect.poll(() => clinic.gatewayTotals(sam)).toEqual({ chargedCents: 2500, refundedCents: 2500 });
    await capture(page, 'provider-appointment-refunded');
});
