/** The code of a PostgreSQL connection that failed, was cut or went silent. */
export const UNREACHABLE = 'DATABASE_UNREACHABLE';

// A write past a quota or a file size limit reaches SQLite as a plain write error.
const DISK_FULL = /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|ENOSPC|53100)$/;

// From PostgreSQL: a broken connection, a shutdown or timeout, too many clients, and a standby after a failover.
const UNAVAILABLE = new RegExp(`^(${UNREACHABLE}|SQLITE_BUSY|08|57|25P03|53300|25006)`);

export function errorCode(error: unknown): string {
    return String((error as { code?: unknown } | null)?.code ?? '');
}

export function fault(code: string, message: string): Error {
    return Object.assign(new Error(message), { code });
}

export function isDiskFull(error: unknown): boolean {
    return DISK_FULL.test(errorCode(error));
}

/** The database cannot serve now, and the same call may work later. */
export function isUnavailable(error: unknown): boolean {
    return UNAVAILABLE.test(errorCode(error));
}
