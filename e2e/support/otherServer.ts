import type { Page } from '@playwright/test';

import { test as base } from './app';
import { startStandIn } from '../../tests/support/standIn';

interface OtherServer {
    origin: string;
    /** In milliseconds. */
    clock: { ahead: number };
    /** From now on it answers the page's calls to the API. */
    takeOver(): Promise<unknown>;
}

function forwardCalls(page: Page, origin: string): Promise<unknown> {
    return page.route(
        ({ pathname }) => !pathname.startsWith('/app'),
        async (route) => {
            const url = origin + new URL(route.request().url()).pathname;
            await route.fulfill({ response: await route.fetch({ url }) });
        },
    );
}

/** Adds a second server, which starts empty and whose clock the test sets. */
export const test = base.extend<{ otherServer: OtherServer }>({
    async otherServer({ page }, provide) {
        const clock = { ahead: 0 };
        const { url, close } = await startStandIn({ now: () => Date.now() + clock.ahead });
        const server = { origin: url, clock, takeOver: () => forwardCalls(page, url) };
        await provide(server);
        await page.unrouteAll({ behavior: 'ignoreErrors' });
        await close();
    },
});
