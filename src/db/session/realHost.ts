import { createTransport } from '@/src/api/transport';
import { disk } from '@/src/platform/disk';
import { clearExportFiles } from '@/src/platform/files';
import { deviceTimeZone } from '@/src/platform/locale';
import { notifier } from '@/src/platform/notifier';
import { secrets } from '@/src/platform/secrets';
import { serverAddress } from '@/src/platform/serverAddress';

import type { Host } from './host';

export const realHost: Host = {
    disk,
    secrets,
    transport: createTransport(serverAddress),
    now: () => Date.now(),
    timeZone: deviceTimeZone,
    cancelNotifications: () => notifier.cancelAll(),
    clearExportFiles,
};
