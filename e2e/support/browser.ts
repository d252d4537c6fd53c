import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe'];

/** Chromium otherwise calls its maker's hosts at every start. */
export const QUIET_FLAGS = ['--disable-background-networking', '--disable-component-update', '--disable-quic'];

/** The program at CHROMIUM_PATH, or else the first Chromium or Chrome on PATH. */
export function findChromium(): string | undefined {
    const folders = (process.env.PATH ?? '').split(path.delimiter);
    const onPath = NAMES.flatMap((name) => folders.map((folder) => path.resolve(folder, name)));
    return process.env.CHROMIUM_PATH || onPath.find(existsSync);
}
