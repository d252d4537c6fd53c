import { latestToday, toDay } from '@/src/domain/calendar';
import { minutesOn } from '@/src/domain/dayTotals';
import { creditPoints } from '@/src/domain/points';
import {
    applyProfileChange,
    createProfile,
    isYoungDrummer,
    MAX_POINTS_AGE,
    type Onboarding,
    type Profile,
    type ProfileChange,
    SETTING_NAMES,
} from '@/src/domain/profile';

import { invalid } from '../../http/refusal';
import { clampStamp } from '../sync/clamp';
import { readAttempts } from '../trainer/progress';
import type { UserChange } from '../users/change';
import { profileOf } from '../users/queries';
import { isKnownZone, localDate } from '../users/zones';

function checkZone({ timeZone }: { timeZone?: string }): void {
    if (timeZone !== undefined && !isKnownZone(timeZone)) throw invalid('timeZone', 'This time zone is not known.');
}

/** Age is taken when the switch was pressed, so that one pressed offline in December holds in January. */
function checkPointsAge(profile: Profile, switchedOnAt: number): void {
    if (isYoungDrummer(localDate(profile, Math.max(switchedOnAt, profile.createdAt)), profile.birthYear)) return;
    throw invalid('drumPointsEnabled', `Drum Points are for drummers aged ${MAX_POINTS_AGE} and under.`);
}

export async function replaceProfile(change: UserChange, profile: Profile): Promise<Profile> {
    const { user } = change;
    // A switch may arrive after runs that it came before.
    if (JSON.stringify(profile.pointsSwitches) !== JSON.stringify(user.profile?.pointsSwitches ?? [])) {
        user.points = creditPoints(await readAttempts(change), profile);
    }
    user.profile = profile;
    return profile;
}

export async function editProfile(change: UserChange, edit: ProfileChange): Promise<Profile> {
    const { user, now } = change;
    const profile = profileOf(user);
    checkZone(edit);
    const replaced = SETTING_NAMES.map((name) => (edit[name] === undefined ? -1 : (profile.stamps[name] ?? -1)));
    const updatedAt = clampStamp(edit.updatedAt, now, Math.max(...replaced));
    if (edit.drumPointsEnabled && !profile.drumPointsEnabled) checkPointsAge(profile, updatedAt);

    const today = localDate({ timeZone: edit.timeZone ?? profile.timeZone }, now);
    const goalDay = edit.goalDay && edit.goalDay.date <= latestToday(now) ? edit.goalDay : undefined;
    const ownGoalDay = { date: today, minutes: minutesOn(user.totals, toDay(today)) };
    return replaceProfile(change, applyProfileChange(profile, { ...edit, updatedAt, goalDay }, ownGoalDay));
}

/** Sent again, the answers count as an edit of the settings that differ. */
export async function completeOnboarding(change: UserChange, answers: Onboarding): Promise<Profile> {
    const { user, now } = change;
    const existing = user.profile;
    if (existing) {
        if (answers.birthYear !== existing.birthYear) throw invalid('birthYear', 'The birth year cannot be changed.');
        const differing = SETTING_NAMES.filter((name) => answers[name] !== existing[name]);
        const settings = Object.fromEntries(differing.map((name) => [name, answers[name]]));
        return editProfile(change, { ...settings, updatedAt: Number.MAX_SAFE_INTEGER });
    }
    checkZone(answers);
    const profile = createProfile(user.id, answers, now);
    if (profile.drumPointsEnabled) checkPointsAge(profile, now);
    return replaceProfile(change, profile);
}
