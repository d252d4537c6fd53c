import type { Page } from '@playwright/test';

/** Everything that the site keeps in the browser, as one text. */
export async function browserStorage(page: Page): Promise<string> {
    const stored = await page.context().storageState({ indexedDB: true });
    const rest = await page.evaluate(async () => {
        const parts = [JSON.stringify(sessionStorage), JSON.stringify(history.state)];
        for (const name of await caches.keys()) {
            const cache = await caches.open(name);
            for (const request of await cache.keys())
                parts.push(request.url, await (await cache.match(request))!.text());
        }
        return parts;
    });
    return [JSON.stringify(stored), ...rest].join('\n');
}
