import { type Page } from '@playwright/test';

/** All that the app has stored in the browser, with bytes and base64 turned into text, as a snooper would read it. */
export function storedText(page: Page): Promise<string> {
    return page.evaluate(async () => {
        const resultOf = <TResult>(request: IDBRequest<TResult>): Promise<TResult> =>
            new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));

        const found: unknown[] = [document.cookie, Object.entries(localStorage), Object.entries(sessionStorage)];
        for (const { name = '' } of await indexedDB.databases()) {
            const database = await resultOf(indexedDB.open(name));
            for (const storeName of database.objectStoreNames) {
                const store = database.transaction(storeName).objectStore(storeName);
                found.push(await Promise.all([resultOf(store.getAllKeys()), resultOf(store.getAll())]));
            }
            database.close();
        }

        return JSON.stringify(found, (_, value: unknown) => {
            if (value instanceof CryptoKey) return value.extractable ? 'a readable key' : 'a locked key';
            if (value instanceof ArrayBuffer || value instanceof Uint8Array) return new TextDecoder().decode(value);
            const isBase64 = typeof value === 'string' && value.length % 4 === 0 && /^[a-z\d+/]+={0,2}$/i.test(value);
            return isBase64 ? `${value} ${atob(value)}` : value;
        });
    });
}
