import { defineConfig } from '@playwright/test';

// Each install may compile SQLite, and the one from git builds the app as well.
export default defineConfig({ timeout: 20 * 60_000, workers: 1, outputDir: '../../test-results/package' });
