import type { Transport } from '@/src/api/transport';
import type { Disk } from '@/src/platform/disk.types';
import type { Secrets } from '@/src/platform/secrets.types';

/** Everything that the stores need from the phone or browser that they run on. */
export interface Host {
    disk: Disk;
    secrets: Secrets;
    transport: Transport;
    now(): number;
    timeZone(): string;
    cancelNotifications(): Promise<void>;
    clearExportFiles(userId: string): Promise<void>;
}
