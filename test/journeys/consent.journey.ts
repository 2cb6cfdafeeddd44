import { SAMPLE_CONSENT } from '@leeward/dev/sample/consent';

import { capture, expect, test } from './support';
import { button, text } from './support/locators';

test('When the clinic changes its consent texts, a client is asked to agree again', async ({
    page,
    clinic,
    signIn,
}) => {
    const sam = await clinic.addClient();
    await signIn(sam);
    const privacy = `We now keep messages for ten years. ${SAMPLE_CONSENT.en.privacy}`;
    await clinic.control('put', 'consent', { en: { ...SAMPLE_CONSENT.en, privacy } });

    const banner = button(page, /^Your consent texts have changed/);
    await expect(banner).toBeVisible();
    await capture(page, 'home-new-consent');
    await banner.click();
    await expect(text(page, 'We now keep messages for ten years')).toBeVisible();
    await capture(page, 'new-consent');

    await page.getByRole('checkbox', { name: /telehealth/ }).click();
    await button(page, 'Save').click();
    await expect(text(page, 'We need your agreement')).toBeVisible();
    await page.getByRole('checkbox', { name: /privacy/ }).click();
    await button(page, 'Save').click();

    await expect(page.getByRole('heading', { name: /Sam/ })).toBeVisible();
    await expect(banner).toBeHidden();
    expect((await clinic.callAs(sam, 'getIntake')).consentVersion).toBe(2);
});
