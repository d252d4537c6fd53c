import { fetchOwnGroupContent } from '@/src/api/ownGroupContent';
import { writeLog } from '@/src/domain/transfer';
import type { TextFile } from '@/src/platform/fileTypes';

import { selectChallenges } from '../challenges/challenges';
import { type LoggedEntry, newestEntries, selectLog } from '../log/logIndex';
import { selectAttempts, selectLadders, selectMilestones, selectStreaks } from '../milestones/progress';
import { selectPointsHeld } from '../profile/holdings';
import { selectProfile } from '../profile/profile';
import type { AccountState, AccountThunk } from '../store/accountState';
import { selectToday } from '../store/status';
import { withoutMarks } from '../store/tables';
import { catchUpBriefly } from '../sync/catchUp';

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

function oldestFirst(state: AccountState): LoggedEntry[] {
    return [...newestEntries(selectLog(state))].reverse();
}

function challengesOf(state: AccountState): object[] {
    return selectChallenges(state).map(({ checkOff, daysMissed, ...challenge }) => withoutMarks(challenge));
}

/** Entries and drafts name their fields one by one, so that a new field cannot carry a note out unnoticed. */
function everythingOn(state: AccountState, withNotes: boolean): object {
    const { stamps, ...profile } = selectProfile(state);
    return {
        profile,
        streaks: selectStreaks(state),
        points: selectPointsHeld(state),
        entries: oldestFirst(state).map((entry) => {
            const { id, date, minutes, exerciseIds, source, createdAt, updatedAt, unsent, note, otherNotes } = entry;
            return {
                id,
                date,
                minutes,
                ...(withNotes && { note, otherNotes }),
                exerciseIds,
                source,
                createdAt,
                updatedAt,
                unsent,
            };
        }),
        drafts: Object.values(state.drafts.forms).flatMap((draft) => {
            if (!draft) return [];
            const { date, minutes, exerciseIds, note } = draft;
            return { date, minutes, ...(withNotes && { note }), exerciseIds };
        }),
        attempts: selectAttempts(state)
            .map(withoutMarks)
            .sort((a, b) => a.at - b.at),
        progress: [...selectLadders(state).values()],
        milestones: selectMilestones(state),
        challenges: challengesOf(state),
    };
}

/** Syncs if it can, and then writes the file from what the device holds, unsent changes included. */
export function prepareExport({ format, withNotes, username }: ExportChoice): AccountThunk<Promise<PreparedExport>> {
    return async (dispatch, getState, { call, now }) => {
        const missing: ExportGap[] = [];
        const synced = await dispatch(catchUpBriefly);
        const state = getState();
        const whole = state.cursor.caughtUp;
        if (!synced) missing.push(whole ? 'latest' : 'history');

        const name = [
            format === 'csv' ? 'practice-log' : 'practice-data',
            selectToday(state),
            ...(withNotes ? [] : ['without-notes']),
            ...(whole ? [] : ['incomplete']),
        ].join('-');
        const fileOf = (text: string): PreparedExport => ({
            file: { name: `${name}.${format}`, format, text },
            missing,
        });
        if (format === 'csv') return fileOf(writeLog(oldestFirst(state), { withNotes }));

        const groups = await fetchOwnGroupContent(call, selectProfile(state).id).catch(() => null);
        if (!groups) missing.push('groups');
        const header = { formatVersion: 1, exportedAt: now(), username, withNotes, missing };
        return fileOf(JSON.stringify({ ...header, ...everythingOn(state, withNotes), groups }, null, 2));
    };
}
