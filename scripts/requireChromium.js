// The browser tests run last, so without this a missing browser would show only after all the others.

import { findChromium } from './chromium.js';

try {
    findChromium();
} catch (error) {
    console.error(
        `${error.message}\nThe other tests need none: npm install && npm run test:api && npm run test:screens`,
    );
    process.exitCode = 1;
}
