import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { fault } from '../faults';

// Given as text, so that it needs no file of its own beside the bundle.
const SCRIPT = `
    const { parentPort, workerData } = require('node:worker_threads');
    const Sqlite = require(workerData.library);
    let sqlite;
    parentPort.on('message', (sql) => {
        if (sql === null) {
            sqlite?.close();
            return parentPort.close();
        }
        const start = performance.now();
        const answer = {};
        try {
            sqlite ??= new Sqlite(workerData.file, { fileMustExist: true });
            const statement = sqlite.prepare(sql);
            answer.row = statement.reader ? statement.get() : statement.run();
        } catch ({ code, message }) {
            answer.error = { code, message };
        }
        parentPort.postMessage({ ...answer, ms: performance.now() - start });
    });`;

export interface Thread {
    /** Gives the statement's first row. Await each before the next. */
    run<Row>(sql: string): Promise<Row>;
    /** The time that its statements have taken so far. */
    busyMs(): number;
}

/** Runs `work` with a second connection to the file, on a thread of its own. */
export async function withThread(file: string, work: (thread: Thread) => Promise<void>): Promise<void> {
    const workerData = { file, library: require.resolve('better-sqlite3') };
    const worker = new Worker(SCRIPT, { eval: true, workerData, execArgv: [] });
    const exited = new Promise((resolve) => worker.once('exit', resolve));
    let busyMs = 0;
    async function run<Row>(sql: string): Promise<Row> {
        worker.postMessage(sql);
        const [{ row, error, ms }] = await once(worker, 'message');
        busyMs += ms;
        if (error) throw fault(error.code, error.message);
        return row;
    }
    try {
        await work({ run, busyMs: () => busyMs });
    } finally {
        worker.postMessage(null);
        await exited;
    }
}
