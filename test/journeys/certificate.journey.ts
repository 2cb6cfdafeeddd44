import { capture, expect, test } from './support';

test('A refused certificate has its own message, which goes once the connection is sound', async ({
    page,
    clinic,
    signIn,
}) => {
    // A browser gives no reason for a failed request. This gives one where React Native does.
    await page.addInitScript(() => {
        const { get } = Object.getOwnPropertyDescriptor(XMLHttpRequest.prototype, 'responseText');
        Object.defineProperty(XMLHttpRequest.prototype, 'responseText', {
            get() {
                return this.status === 0 ? 'Pin verification failed' : get.call(this);
            },
        });
    });
    await signIn(await clinic.addClient());

    await clinic.setFaults({ api: { mode: 'drop' } });
    await page.goto('/app/payments');
    await expect(page.getByRole('heading', { name: 'This connection isn’t private' }).first()).toBeVisible();
    await expect(page.getByText('You’re offline')).toHaveCount(0);
    await capture(page, 'connection-not-private');

    await clinic.setFaults({});
    await expect(page.getByText('isn’t private')).toHaveCount(0);
});
