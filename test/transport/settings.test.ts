import { SETTING_NAMES } from '@leeward/server/platform/environment';
import { readSettings } from '@leeward/server/platform/settings';
import { expect, test } from 'vitest';

const LEAST = { LEEWARD_SMTP_URL: 'smtps://mail.example.com', LEEWARD_MAIL_FROM: 'care@example.com' };

test.for(SETTING_NAMES)('an address without TLS in %s stops the start, and is not quoted', (name) => {
    for (const scheme of ['http', ' HTTP', 'ws']) {
        const start = () => readSettings({ ...LEAST, [name]: `${scheme}://care:hunter2@example.com` });
        expect(start).toThrow(new RegExp(`${name}\\S* must`));
        expect(start).not.toThrow('hunter2');
    }
});
