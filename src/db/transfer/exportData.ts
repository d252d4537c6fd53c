import { Refusal, Unreachable } from '@/src/api/errors';
import { fetchOwnGroupContent } from '@/src/api/ownGroupContent';
import { byKind } from '@/src/domain/sync/kinds';
import { portableRow, type Records, toRecords } from '@/src/domain/transfer/records';
import type { Work } from '@/src/domain/transfer/work';
import { writeBackup } from '@/src/domain/transfer/writeBackup';
import type { TextFile } from '@/src/platform/fileTypes';

import { loadFormats } from './loadFormats';
import { inSlices, type Watcher } from './pacing';
import { selectChallenges } from '../challenges/challenges';
import { recordFault } from '../faults';
import { newestEntries, selectLog } from '../log/logIndex';
import { selectMilestones, selectStreaks } from '../milestones/progress';
import { selectProfile, selectProfileIfAny } from '../profile/profile';
import type { AccountState, AccountThunk } from '../store/accountState';
import { selectToday } from '../store/status';
import { liveRows, type Table } from '../store/tables';
import { catchUpBriefly } from '../sync/catchUp';
import { selectLadders } from '../trainer/ladders';
import { selectPointsHeld } from '../trainer/points';

/**
 * What an export may lack.
 *
 * - history: the device has not yet fetched the whole log.
 * - latest: it could not sync just now, so changes made elsewhere since its last sync are not in it.
 * - groups: the server could not be asked for them.
 */
export type ExportGap = 'history' | 'latest' | 'groups';

export interface ExportChoice {
    format: TextFile['format'];
    withNotes: boolean;
    username: string;
}

export interface PreparedExport {
    file: TextFile;
    missing: ExportGap[];
}

/** What is known of an export beyond the account's store. */
interface Circumstances {
    now: number;
    missing?: ExportGap[];
    groups?: object | null;
}

/** What is worked out from the rows. An account that was signed out may hold rows and no profile. */
function derivedFrom(state: AccountState): object {
    const profile = selectProfileIfAny(state);
    if (!profile) return { profile };
    const { stamps, ...settings } = profile;
    return {
        profile: settings,
        streaks: selectStreaks(state),
        points: selectPointsHeld(state),
        progress: [...selectLadders(state).values()],
        milestones: selectMilestones(state),
    };
}

function recordsOf(state: AccountState, withNotes: boolean): Work<Records> {
    const rows = {
        ...byKind((kind) => (kind === 'entries' ? [] : liveRows(state[kind] as Table<{ id: string }>))),
        entries: [...newestEntries(selectLog(state))].reverse(),
    };
    return toRecords(rows, withNotes);
}

async function logText(state: AccountState, { withNotes }: ExportChoice, watcher?: Watcher): Promise<string> {
    const records = await inSlices(recordsOf(state, withNotes), watcher);
    const { writeLog } = await loadFormats();
    return inSlices(writeLog(records, { withNotes }), watcher);
}

function* backupText(
    state: AccountState,
    { withNotes, username }: ExportChoice,
    { now, missing, groups = null }: Circumstances,
): Work<string> {
    // The selectors are asked before the first pause, while the state is still the store's latest.
    const derived = derivedFrom(state);
    const challenges = selectChallenges(state).map((challenge) => ({
        ...portableRow('challenges', challenge),
        status: challenge.status,
        daysMet: challenge.daysMet,
    }));
    const records = yield* recordsOf(state, withNotes);
    records.attempts.sort((a, b) => a.at - b.at);
    // Their fields are named one by one, so that a new one cannot carry a note out unnoticed.
    const drafts = Object.values(state.drafts.forms).flatMap((draft) => {
        if (!draft) return [];
        const { date, minutes, exerciseIds, note } = draft;
        return { date, minutes, ...(withNotes && { note }), exerciseIds };
    });
    const header = { exportedAt: now, username, withNotes, missing };
    return yield* writeBackup({ ...header, ...derived, ...records, challenges, drafts, groups });
}

/** Writes the file from a store's state alone, unsent changes included. It needs no connection and no session. */
export async function exportFile(
    state: AccountState,
    choice: ExportChoice,
    circumstances: Circumstances,
    watcher?: Watcher,
): Promise<PreparedExport> {
    const { format, withNotes } = choice;
    const whole = state.cursor.caughtUp;
    const { missing = [whole ? 'latest' : 'history', ...(format === 'json' ? ['groups' as const] : [])] } =
        circumstances;
    const name = [
        format === 'csv' ? 'practice-log' : 'practice-data',
        selectToday(state),
        ...(withNotes ? [] : ['without-notes']),
        ...(whole ? [] : ['incomplete']),
    ].join('-');
    const text = await (format === 'csv'
        ? logText(state, choice, watcher)
        : inSlices(backupText(state, choice, { ...circumstances, missing }), watcher));
    return { file: { name: `${name}.${format}`, format, text }, missing };
}

/** Syncs and fetches the groups if it can, and then writes the file. */
export function prepareExport(choice: ExportChoice, watcher?: Watcher): AccountThunk<Promise<PreparedExport>> {
    return async (dispatch, getState, { call, now }) => {
        const synced = await dispatch(catchUpBriefly);
        const missing: ExportGap[] = synced ? [] : [getState().cursor.caughtUp ? 'latest' : 'history'];
        const state = getState();
        if (choice.format === 'csv') return exportFile(state, choice, { now: now(), missing }, watcher);

        const groups = await fetchOwnGroupContent(call, selectProfile(state).id).catch((error: unknown) => {
            if (!(error instanceof Unreachable || error instanceof Refusal)) recordFault('export', error);
            missing.push('groups');
            return null;
        });
        return exportFile(state, choice, { now: now(), missing, groups }, watcher);
    };
}
