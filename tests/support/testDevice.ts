import { randomUUID } from 'node:crypto';

import { Unreachable } from '@/src/api/errors';
import { createTransport } from '@/src/api/transport';
import { deleteEntries, type EntryEdit, saveEntry, selectEntry } from '@/src/db/log/entries';
import { type LoggedEntry, newestEntries, selectLog } from '@/src/db/log/logIndex';
import { completeOnboarding } from '@/src/db/profile/profile';
import type { Host } from '@/src/db/session/host';
import type { Account } from '@/src/db/session/openAccount';
import { type Device, openDevice } from '@/src/db/session/openDevice';
import type { Removal } from '@/src/db/sync/removals';
import { removalsSettled } from '@/src/db/sync/undoable';
import type { EntryContent } from '@/src/domain/contract/entries';

export const PASSWORD = 'paradiddle-88';

/** The app's real stores and sync, on a disk, a clock and a connection that a test controls. */
export class TestDevice {
    /** Everything stored, secrets included. */
    readonly rows = new Map<string, string>();
    online = true;
    losesReplies = false;
    diskFails: 'reads' | 'writes' | false = false;
    clockSkew = 0;
    /** The zone in which the app reads its dates, which the server must be told too. */
    timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    device!: Device;
    readonly host: Host;

    constructor(
        public url: string,
        now = (): number => Date.now(),
    ) {
        const under = (prefix: string) => [...this.rows].filter(([key]) => key.startsWith(prefix));
        const check = (kind: string): void => {
            if (this.diskFails === kind) throw new Error('The disk failed.');
        };
        this.host = {
            disk: {
                read: async (prefix) => (check('reads'), new Map(under(prefix))),
                write: async (rows) => {
                    check('writes');
                    rows.forEach((value, key) => (value === null ? this.rows.delete(key) : this.rows.set(key, value)));
                },
                erase: async (prefix) => under(prefix).forEach(([key]) => this.rows.delete(key)),
                onTakenOver: () => () => {},
            },
            secrets: {
                get: async (key) => this.rows.get(`secret/${key}`) ?? null,
                set: async (key, value) => void this.rows.set(`secret/${key}`, value),
                remove: async (key) => void this.rows.delete(`secret/${key}`),
            },
            transport: async (call, token) => {
                if (!this.online) throw new Unreachable();
                const reply = await createTransport(this.url)(call, token);
                if (this.losesReplies) throw new Unreachable();
                return reply;
            },
            now: () => now() + this.clockSkew,
            timeZone: () => this.timeZone,
            cancelNotifications: jest.fn(async () => {}),
            clearExportFiles: jest.fn(async () => {}),
        };
        running.add(this);
    }

    get session() {
        return this.device.store.getState().session;
    }

    get account(): Account {
        return this.session!.account;
    }

    get state() {
        return this.account.store.getState();
    }

    get dispatch() {
        return this.account.store.dispatch;
    }

    get entries(): LoggedEntry[] {
        return [...newestEntries(selectLog(this.state))];
    }

    /** Starts the app, or restarts it with only what had reached the disk. */
    async start(): Promise<this> {
        const onDisk = new Map(this.rows);
        await this.device?.close();
        this.rows.clear();
        onDisk.forEach((value, key) => this.rows.set(key, value));
        this.device = await openDevice(this.host);
        return this;
    }

    /** Signs in, making and onboarding the account if it is new, and syncs. */
    async signIn(username: string): Promise<this> {
        if (!this.device) await this.start();
        await this.device.signIn({ username, password: PASSWORD, create: true });
        if (!this.state.profile.confirmed) {
            await this.dispatch(completeOnboarding({ firstName: 'Sam', birthYear: 1990, dailyGoalMin: 20 }));
        }
        await this.account.sync();
        return this;
    }

    /** Saves a new entry, or with an `id` changes one, and answers its id. */
    async log(edit: Partial<EntryContent & Omit<EntryEdit, 'values'>> = {}): Promise<string> {
        const { id = randomUUID(), source = 'manual', shown, dismissedNotes, ...changes } = edit;
        const blank = { date: this.state.status.today, minutes: 10, note: '', exerciseIds: [] };
        const values = { ...blank, ...(shown ?? selectEntry(this.state, id)), ...changes };
        await this.dispatch(saveEntry({ id, source, values, shown, dismissedNotes }));
        return id;
    }

    /** Deletes entries, and lets the time for Undo pass. */
    async remove(...ids: string[]): Promise<Removal> {
        const removal = await this.dispatch(deleteEntries(ids));
        this.dispatch(removalsSettled());
        return removal;
    }
}

const running = new Set<TestDevice>();

export async function closeDevices(): Promise<void> {
    await Promise.all([...running].map(({ device }) => device?.close()));
    running.clear();
}

afterEach(closeDevices);
