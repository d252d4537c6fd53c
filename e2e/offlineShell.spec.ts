import { appendFileSync, cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page, test } from '@playwright/test';

import { ROOT, startServer } from './support/server';

test.use({ serviceWorkers: 'allow' });

async function openAndStore(page: Page, origin = ''): Promise<void> {
    await page.goto(`${origin}/`);
    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

/** Waits for the picture and fonts too, since leaving the page would abort their requests. */
async function appHasDrawn(page: Page): Promise<void> {
    await expect(page.locator('#root').getByRole('button').first()).toBeVisible();
    await page.waitForFunction(
        () =>
            document.images.length > 0 &&
            [...document.images].every(({ complete, naturalWidth }) => complete && naturalWidth > 0) &&
            document.fonts.status === 'loaded' &&
            [...document.fonts].some(({ status }) => status === 'loaded'),
    );
}

test('starts with no network, at any address under /app/, with its picture and fonts', async ({ page, context }) => {
    await openAndStore(page);
    await appHasDrawn(page);
    const failed: string[] = [];
    page.on('requestfailed', (request) => failed.push(new URL(request.url()).pathname));
    await context.setOffline(true);

    for (const open of [() => page.reload(), () => page.goto('/app/log')]) {
        expect((await open())?.fromServiceWorker()).toBe(true);
        await appHasDrawn(page);
    }
    expect(failed.filter((file) => file.startsWith('/app/'))).toEqual([]);
});

test('never stores or answers an API call', async ({ page, context }) => {
    const checkHealth = () => page.evaluate(() => fetch('/health').then(({ status }) => status, String));
    await openAndStore(page);
    expect(await checkHealth()).toBe(200);

    await context.setOffline(true);

    expect(await checkHealth()).toContain('Failed to fetch');
    const stored = await page.evaluate(async () => {
        const requests = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
        return requests.flat().map(({ url }) => new URL(url).pathname);
    });
    expect(stored).toContain('/app/index.html');
    expect(stored.filter((file) => !file.startsWith('/app/'))).toEqual([]);
});

test('takes up a new build by itself', async ({ page }, testInfo) => {
    const web = testInfo.outputPath('web');
    cpSync(path.join(ROOT, 'dist/web'), web, { recursive: true });
    const server = await startServer({ env: { WEB_DIR: web } });
    try {
        await openAndStore(page, server.origin);

        const worker = path.join(web, 'service-worker.js');
        appendFileSync(path.join(web, 'index.html'), '<template id="new-build"></template>');
        writeFileSync(worker, readFileSync(worker, 'utf8').replace(/(?<="index\.html",revision:")/, 'new'));

        await expect(async () => {
            await page.reload();
            await expect(page.locator('#new-build')).toBeAttached({ timeout: 5000 });
        }).toPass();
    } finally {
        await server.stop();
    }
});

test('can be installed from its manifest', async ({ page, context }) => {
    await openAndStore(page);

    const { errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');

    expect(errors).toEqual([]);
    for (const { src } of JSON.parse(data ?? '').icons) {
        expect((await page.request.get(`/app/${src}`)).headers()['content-type']).toBe('image/png');
    }
});
