import { readFile } from 'node:fs/promises';

import type { FileChooser, Page } from '@playwright/test';

import { button, openTab } from './app';

export async function openYourData(page: Page): Promise<void> {
    await openTab(page, 'Settings');
    await button(page, /^Your data/).click();
}

export async function download(page: Page, name: string | RegExp): Promise<string> {
    const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
    return readFile(await file.path(), 'utf8');
}

export async function openChooser(page: Page): Promise<FileChooser> {
    const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        button(page, /^Choose (a|another) file$/).click(),
    ]);
    return chooser;
}

export async function choose(page: Page, content: string | Buffer, name = 'practice.csv'): Promise<void> {
    await (await openChooser(page)).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
