import { capture, expect, test } from './support';
import { button, tab, text } from './support/locators';
import { addClientNamed, bookAndPay, jan } from './support/practice';

const BANNER = /^Maya proposed a new time/;

const propose = (clinic, provider, { id }, proposedStartAt) =>
    clinic.callAs(provider, 'proposeTime', { params: { id }, body: { proposedStartAt } });

test('Acceptance check 6: an accepted proposal shows in both calendars as scheduled, at the new time', async ({
    page,
    clinic,
    practice: { maya, sam, signInBoth },
}) => {
    await bookAndPay(clinic, sam, jan(14, '10:00'));
    await clinic.addAppointment(await addClientNamed(clinic, maya, 'Priya Nair'), jan(7, '08:00'), 'checkin25');
    await clinic.addAppointment(await addClientNamed(clinic, maya, 'Jordan Lee'), jan(7, '09:15'));
    await clinic.addAppointment(await addClientNamed(clinic, maya, 'Alex Moreno'), jan(7, '15:15'));
    const provider = await signInBoth();

    await expect(text(provider, 'Thu, Jan 7 · 3 sessions')).toBeVisible();
    await tab(provider, 'Calendar').click();
    await button(provider, /January 14/).click();
    await capture(provider, 'provider-calendar');
    await button(provider, /Sam Rivera/).click();
    await expect(text(provider, 'Booked by Sam')).toBeVisible();
    await capture(provider, 'provider-appointment');

    await button(provider, 'Propose new time').click();
    await expect(button(provider, '10:15 AM')).toBeVisible();
    await expect(button(provider, '10:00 AM'), 'the time that it already has').toBeHidden();
    await button(provider, /^Fri 15 January/).click();
    await expect(button(provider, '6:00 PM')).toBeHidden();
    await capture(provider, 'propose');
    await tab(provider, 'Any hour').click();
    await button(provider, '6:00 PM').click();
    await expect(provider.getByRole('dialog')).toContainText('Expires Thu, Jan 14 at 8:00 AM');
    await capture(provider, 'propose-confirm');
    await button(provider, 'Send proposal').click();
    await expect(button(provider, 'Withdraw proposal')).toBeVisible();
    await capture(provider, 'provider-appointment-proposed');
    await button(provider, 'Back').click();
    await tab(provider, 'Today').click();
    await expect(button(provider, /^Waiting for Sam’s answer/)).toContainText('Fri, Jan 15 at 6:00 PM');
    await capture(provider, 'today');

    await expect(button(page, BANNER)).toContainText('Move Thu, Jan 14 to Fri, Jan 15?');
    await capture(page, 'home-proposal');
    await button(page, BANNER).click();
    await expect(page.getByRole('dialog')).toContainText(
        /Thu, Jan 14.*10:00 – 10:50\sAM.*Fri, Jan 15.*6:00 – 6:50\sPM/,
    );
    await page.getByRole('textbox', { name: 'Note to Maya' }).fill('Friday works well for me.');
    await capture(page, 'proposal');
    await button(page, 'Accept').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(button(page, BANNER)).toBeHidden();

    await expect(button(provider, /^Sam Rivera accepted/)).toContainText('Friday works well for me.');
    await capture(provider, 'today-answered');
    for (const phone of [page, provider]) {
        await tab(phone, 'Calendar').click();
        await expect(button(phone, /January 14/)).not.toHaveAccessibleName(/Scheduled|proposed/);
        await button(phone, /January 15/).click();
        await expect(button(phone, /^6:00 PM/)).toContainText('Scheduled');
    }
    expect(await clinic.gatewayTotals(sam)).toEqual({ chargedCents: 2500, refundedCents: 0 });
});

test('A proposal that is declined, withdrawn or left to expire keeps the original time', async ({
    page,
    clinic,
    practice: { maya, sam, signInBoth },
}) => {
    const appointment = await bookAndPay(clinic, sam, jan(8, '10:00'));
    await propose(clinic, maya, appointment, jan(8, '15:00'));
    const provider = await signInBoth();
    const sheet = page.getByRole('dialog');

    await test.step('declined with a note, from the appointment', async () => {
        await button(page, /^Tomorrow, 10:00 AM/).click();
        await expect(text(page, 'Proposed by Maya')).toBeVisible();
        await expect(button(page, BANNER)).toContainText('3:00 PM instead of 10:00 AM?');
        await button(page, BANNER).click();
        await sheet.getByRole('textbox').fill('I pick up my son at three.');
        await button(page, 'Decline').click();
        await expect(text(page, 'Declined by you')).toBeVisible();

        await expect(button(provider, /^Sam Rivera declined/)).toContainText('Still Fri, Jan 8 at 10:00 AM');
        await button(provider, /^Sam Rivera declined/).click();
        await expect(provider.getByRole('listitem').first()).toContainText('I pick up my son at three.');
    });

    await test.step('withdrawn while the client reads it', async () => {
        await propose(clinic, maya, appointment, jan(11, '09:00'));
        await button(page, BANNER).click();
        await expect(sheet.getByRole('textbox')).toBeEmpty();
        await button(provider, 'Withdraw proposal').click();

        await expect(sheet).toContainText('Maya withdrew this proposal');
        await expect(button(page, 'Accept')).toBeHidden();
        await capture(page, 'proposal-withdrawn');
        await button(sheet, 'Done').click();
    });

    await test.step('expired while the client reads it', async () => {
        const { expiresAt } = await propose(clinic, maya, appointment, jan(12, '09:00'));
        await button(page, BANNER).click();
        await clinic.setClock(expiresAt);

        await expect(sheet).toContainText('This proposal has expired');
        await expect(sheet).toContainText('Your session is on Fri, Jan 8 at 10:00 AM');
        await expect(provider.getByRole('listitem').first()).toContainText('Proposal expired');
        await expect(button(provider, /^(Withdraw proposal|Propose new time)$/)).toBeHidden();
    });

    const stored = await clinic.callAs(sam, 'getAppointment', { params: appointment });
    expect(stored).toMatchObject({ status: 'scheduled', startAt: appointment.startAt });
});
