import { addDays, latestToday, toDay } from '@/src/domain/dates/calendar';
import { minutesOn } from '@/src/domain/log/dayTotals';
import {
    applyProfileChange,
    createProfile,
    isYoungDrummer,
    MAX_POINTS_AGE,
    type Onboarding,
    type Profile,
    type ProfileChange,
    SETTING_NAMES,
    settingStamps,
} from '@/src/domain/profile/profile';

import { invalid } from '../../http/refusal';
import type { UserChange } from '../users/change';
import { profileOf } from '../users/queries';
import { clampStamp, hasReceipt, receiptFor, withReceipts } from '../users/replays';
import { isKnownZone, localDate } from '../users/zones';

export const MAX_HISTORY_LENGTH = 2000;

const HISTORIES = [
    ['goals', 'dailyGoalMin'],
    ['weeklyGoals', 'weeklyGoalDays'],
    ['pointsSwitches', 'drumPointsEnabled'],
] as const;

function checkZone({ timeZone }: { timeZone?: string }): void {
    if (timeZone !== undefined && !isKnownZone(timeZone)) throw invalid('timeZone', 'This time zone is not known.');
}

/** Age is taken when the switch was pressed, so that one pressed offline in December holds in January. */
function checkPointsAge(profile: Profile, switchedOnAt: number): void {
    if (isYoungDrummer(localDate(profile, Math.max(switchedOnAt, profile.createdAt)), profile.birthYear)) return;
    throw invalid('drumPointsEnabled', `Drum Points are for drummers aged ${MAX_POINTS_AGE} and under.`);
}

/** The profile is read at every sync, so the histories in it are bounded. Leaving the boards is never refused. */
function checkHistories(profile: Profile, next: Profile): void {
    if (profile.drumPointsEnabled && !next.drumPointsEnabled) return;
    for (const [history, field] of HISTORIES) {
        if (next[history].length <= Math.max(profile[history].length, MAX_HISTORY_LENGTH)) continue;
        throw invalid(field, `This setting can be changed up to ${MAX_HISTORY_LENGTH.toLocaleString('en')} times.`);
    }
}

export function replaceProfile(change: UserChange, profile: Profile): Profile {
    change.user.profile = profile;
    return profile;
}

function stampFor({ user, now }: UserChange, edit: ProfileChange): number {
    const stamps = settingStamps(profileOf(user));
    const replaced = SETTING_NAMES.map((name) => (edit[name] === undefined ? -1 : (stamps[name] ?? -1)));
    return clampStamp(edit.updatedAt, now, Math.max(...replaced));
}

async function applyEdit(change: UserChange, edit: ProfileChange): Promise<Profile> {
    const { user, now } = change;
    const profile = profileOf(user);
    checkZone(edit);
    const updatedAt = stampFor(change, edit);
    if (edit.drumPointsEnabled && !profile.drumPointsEnabled) checkPointsAge(profile, updatedAt);

    const today = localDate({ timeZone: edit.timeZone ?? profile.timeZone }, now);
    const goalDay = edit.goalDay && edit.goalDay.date <= latestToday(now) ? edit.goalDay : undefined;
    const goalWeek = edit.goalWeek && edit.goalWeek.date <= addDays(latestToday(now), 3) ? edit.goalWeek : undefined;
    const ownGoalDay = { date: today, minutes: minutesOn(user.totals, toDay(today)) };
    const next = applyProfileChange(profile, { ...edit, updatedAt, goalDay, goalWeek }, ownGoalDay);
    checkHistories(profile, next);
    return replaceProfile(change, next);
}

export async function editProfile(change: UserChange, edit: ProfileChange): Promise<Profile> {
    const { user } = change;
    const receipt = receiptFor(edit.updatedAt, edit);
    if (hasReceipt(user.receipts, receipt)) return profileOf(user);
    if (stampFor(change, edit) !== edit.updatedAt) user.receipts = withReceipts(user.receipts, [receipt]);
    return applyEdit(change, edit);
}

/** Sent again, the answers count as an edit of the settings that differ. */
export async function completeOnboarding(change: UserChange, answers: Onboarding): Promise<Profile> {
    const { user, now } = change;
    const existing = user.profile;
    if (existing) {
        if (answers.birthYear !== existing.birthYear) throw invalid('birthYear', 'The birth year cannot be changed.');
        const differing = SETTING_NAMES.filter((name) => answers[name] !== existing[name]);
        const settings = Object.fromEntries(differing.map((name) => [name, answers[name]]));
        return applyEdit(change, { ...settings, updatedAt: Number.MAX_SAFE_INTEGER });
    }
    checkZone(answers);
    const profile = createProfile(user.id, answers, now);
    if (profile.drumPointsEnabled) checkPointsAge(profile, now);
    return replaceProfile(change, profile);
}
