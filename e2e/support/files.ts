import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { button, openTab } from './app';

export async function openYourData(page: Page): Promise<void> {
    await openTab(page, 'Settings');
    await button(page, /^Your data/).click();
}

export async function download(page: Page, name: string | RegExp): Promise<string> {
    const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
    return readFile(await file.path(), 'utf8');
}

export async function choose(page: Page, content: string | Buffer, name = 'practice.csv'): Promise<void> {
    const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        button(page, /^Choose (a|another) file$/).click(),
    ]);
    await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
