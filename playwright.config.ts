import { defineConfig } from '@playwright/test';

import { findChromium, QUIET_FLAGS } from './e2e/support/browser';

export default defineConfig({
    testDir: 'e2e',
    globalSetup: './e2e/support/serverSetup.ts',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    // Generous, so that a busy machine fails nothing. Speed is measured by the benchmarks.
    timeout: 120_000,
    expect: { timeout: 15_000 },
    use: {
        baseURL: process.env.E2E_ORIGIN,
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        // Storing the offline copy is most of a short test's work. A file that needs it allows it.
        serviceWorkers: 'block',
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium(), args: QUIET_FLAGS },
    },
});
