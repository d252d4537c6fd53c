import AxeBuilder from '@axe-core/playwright';
import { type BrowserContextOptions, expect, type Locator, type Page, test as base } from '@playwright/test';

import { daysAgo, PASSWORD, type TestAccount } from './accounts';
import type { DateKey } from '../../src/domain/dates/calendar';

export { expect };

/** Every test also fails if a page throws, or contacts any server but its own. */
export const test = base.extend<{ problems: string[]; newDevice(options?: BrowserContextOptions): Promise<Page> }>({
    problems: [
        async ({ context, baseURL }, provide) => {
            const problems: string[] = [];
            watch(context, problems, baseURL);
            await provide(problems);
            expect(problems).toEqual([]);
        },
        { auto: true },
    ],
    async newDevice({ browser, baseURL, problems }, provide) {
        const contexts: ReturnType<Page['context']>[] = [];
        await provide(async (options) => {
            const context = await browser.newContext(options);
            contexts.push(context);
            watch(context, problems, baseURL);
            return context.newPage();
        });
        await Promise.all(contexts.map((context) => context.close()));
    },
});

function watch(context: ReturnType<Page['context']>, problems: string[], origin = ''): void {
    context.on('weberror', (error) => problems.push(String(error.error().stack)));
    context.on('request', (request) => {
        if (/^(http|ws)/.test(request.url()) && !request.url().startsWith(`${origin}/`)) problems.push(request.url());
    });
}

/** Screens further down a stack stay in the page, hidden. These look only at what can be seen. */
export const shown = (locator: Locator): Locator => locator.filter({ visible: true });
export const text = (page: Page, words: string | RegExp): Locator => shown(page.getByText(words));
export const byId = (page: Page, id: string): Locator => shown(page.getByTestId(id));
export const field = (page: Page, name: string): Locator => page.getByRole('textbox', { name, exact: true });
export const button = (page: Page, name: string | RegExp): Locator => page.getByRole('button', { name, exact: true });

export async function choose(page: Page, name: string): Promise<void> {
    await page.getByRole('radio', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
    await page.getByRole('tab', { name, exact: true }).click();
}

export async function submitSignIn(page: Page, username: string, password = PASSWORD): Promise<void> {
    await field(page, 'Username').fill(username);
    await field(page, 'Password').fill(password);
    await button(page, 'Sign in').click();
}

/** Opens the app and signs in, ending on Home with the whole history fetched. */
export async function signIn(page: Page, { username }: { username: string }): Promise<void> {
    if (!page.url().includes('/app')) await page.goto('/app/');
    await submitSignIn(page, username);
    await expect(byId(page, 'streak')).toBeVisible();
}

export async function signUp(page: Page, username: string): Promise<string> {
    await submitSignIn(page, username);
    await button(page, 'Start a new account').click();
    const recoveryCode = await byId(page, 'recovery-code').innerText();
    await button(page, 'I have written it down').click();
    return recoveryCode;
}

export async function onboard(page: Page, firstName: string, birthYear: number): Promise<void> {
    await field(page, 'First name').fill(firstName);
    await field(page, 'Year you were born').fill(String(birthYear));
    await button(page, 'Continue').click();
    await button(page, 'Yes, that is right').click();
}

/** Steps an open calendar from the month of `from` to that of `date`, and taps the day. */
export async function pickDay(page: Page, date: DateKey, from = daysAgo(0)): Promise<void> {
    const monthNumber = (key: DateKey): number => Number(key.slice(0, 4)) * 12 + Number(key.slice(5, 7));
    const steps = monthNumber(date) - monthNumber(from);
    for (let i = 0; i < Math.abs(steps); i++) await button(page, steps < 0 ? 'Previous month' : 'Next month').click();
    const name = new Date(date).toLocaleDateString('en-US', { dateStyle: 'full', timeZone: 'UTC' });
    await page.getByRole('radio', { name }).click();
}

/** Logs practice from Home or the Log, and waits until the form has closed. */
export async function logPractice(page: Page, minutes: number, { date = '', note = '' } = {}): Promise<void> {
    await button(page, 'Log practice').click();
    if (date) {
        await button(page, /^Date:/).click();
        await pickDay(page, date);
    }
    await field(page, 'Minutes').fill(String(minutes));
    if (note) await field(page, 'Note').fill(note);
    await saveForm(page);
}

export async function saveForm(page: Page): Promise<void> {
    await button(page, 'Save').click();
    await expect(button(page, 'Save')).toBeHidden();
}

/** The address follows the screen a moment later, and a reload before then would open the screen that was left. */
export async function reloadAt(page: Page, route: string): Promise<void> {
    await expect(page).toHaveURL(`/app${route}`);
    await page.reload();
}

export async function expectSynced(page: Page): Promise<void> {
    await expect(byId(page, 'sync-status').last()).toContainText('Synced');
}

/** An account's first device sends it a first day of the week, just after Home shows. */
export async function goOfflineWithAllSent(page: Page, account: TestAccount): Promise<void> {
    await expect.poll(() => account.call('GET', '/profile')).toMatchObject({ firstWeekday: expect.any(Number) });
    await expectSynced(page);
    await page.context().setOffline(true);
}

/** Syncs now, from Home or the Log. */
export async function syncNow(page: Page): Promise<void> {
    await Promise.all([page.waitForResponse('**/sync'), byId(page, 'sync-status').last().dispatchEvent('click')]);
    await expectSynced(page);
}

/** Waits until the app itself is cached, so that it can be reloaded offline. */
export async function awaitOfflineCopy(page: Page): Promise<void> {
    await page.waitForFunction(() => navigator.serviceWorker.controller);
}

/**
 * Checks the screen in both themes: axe finds nothing serious, and nothing is wider than a 320 px phone.
 * With SCREENSHOTS set to a folder, it also saves a picture of each theme and width there.
 */
export async function inspectScreen(page: Page, name: string): Promise<void> {
    // A test may inspect any number of screens, so each brings its own time.
    test.setTimeout(test.info().timeout + 30_000);
    for (const [colorScheme, width] of [
        ['dark', 320],
        ['light', 320],
        ['dark', 390],
        ['light', 390],
    ] as const) {
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize({ width, height: width === 320 ? 640 : 844 });
        // Entrances and the change of theme must settle, or colours are measured half-way.
        await page.waitForTimeout(500);
        if (process.env.SCREENSHOTS)
            await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}-${colorScheme}-${width}.png` });
        expect(await page.evaluate(() => document.documentElement.scrollWidth), name).toBeLessThanOrEqual(width);
        if (width === 320) continue;
        const { violations } = await new AxeBuilder({ page }).analyze();
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        expect
            .soft(
                serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)),
                `${name}, ${colorScheme}`,
            )
            .toEqual([]);
    }
}
