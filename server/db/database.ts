import type { KyselyConfig } from 'kysely';

import type { Db } from './tables';

export type Engine = 'sqlite' | 'postgres';

export interface PostgresLocation {
    url: string;
    /** How long to wait for a connection or an answer. Without it, a query may take any time. */
    timeoutMs?: number;
}

export type DatabaseLocation = { file: string } | PostgresLocation;

export type QueryLog = KyselyConfig['log'];

/** The care of the files beneath a database. */
export interface Storage {
    /** Settles once the files hold nothing of the accounts deleted so far. After a fault, that stays to be done. */
    eraseFully(): Promise<void>;
    /** Whether a call can add this many bytes, and still leave room for sign-ins and deletions. */
    hasRoomFor(bytes: number): boolean;
    /** Sets disk space aside for when something else fills the disk. */
    keepReserve(): Promise<void>;
}

/** For a database in memory, and for PostgreSQL, which looks after its own files. */
export const NO_FILES: Storage = { eraseFully: async () => {}, hasRoomFor: () => true, keepReserve: async () => {} };

export interface Connection extends Storage {
    db: Db;
}

export interface Database extends Connection {
    /** Like `eraseFully`, but it waits five seconds at most. The work carries on after that. */
    erase(): Promise<void>;
}
