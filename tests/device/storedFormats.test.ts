import { groupCalls } from '@/src/api/groupCalls';
import { selectChallenges } from '@/src/db/challenges/challenges';
import { selectStreaks } from '@/src/db/milestones/progress';
import { selectProfile } from '@/src/db/profile/profile';
import { selectReminders } from '@/src/db/profile/reminders';
import { selectReply } from '@/src/db/remote/replies';
import { DEVICE_LAYOUT } from '@/src/db/session/deviceState';
import { accountLayout } from '@/src/db/store/accountState';
import { selectUnsentCount } from '@/src/db/sync/queue';
import { selectTimer } from '@/src/db/timer/timer';
import { selectLadders } from '@/src/db/trainer/ladders';
import { recoverRuns } from '@/src/db/trainer/trainerRun';

import { TestDevice } from '../support/testDevice';

// A new format needs a fixture of its own, with the same content. Older fixtures never change.
const NEWEST = Math.max(accountLayout('').migrations.length, DEVICE_LAYOUT.migrations.length) + 1;
const FORMATS = Array.from({ length: NEWEST }, (_, index) => index + 1);

test.each(FORMATS)('a device store of format %i opens whole', async (format) => {
    const phone = new TestDevice('', () => Date.parse('2027-01-06T12:00Z'));
    phone.online = false;
    for (const [key, value] of Object.entries(require(`./fixtures/format-${format}.json`)))
        phone.rows.set(key, JSON.stringify(value));
    const { state } = await phone.start();

    expect(phone.session).toMatchObject({ username: 'drummer', token: 'a-token' });
    expect(phone.device.store.getState().settings.appearance).toBe('dark');
    expect(phone.entries).toMatchObject([
        { date: '2027-01-06', minutes: 12, note: 'Not sent yet', unsent: true },
        { date: '2027-01-06', minutes: 1, source: 'trainer' },
        { date: '2027-01-05', minutes: 20, note: 'Bossa for the café gig', source: 'timer' },
        { date: '2027-01-04', minutes: 45, note: 'Typed on the phone', otherNotes: ['Typed on the tablet'] },
    ]);
    expect(selectStreaks(state).current).toBe(3);
    expect(selectProfile(state).dailyGoalMin).toBe(30);
    expect(selectUnsentCount(state)).toBe(2);
    expect([...selectLadders(state).values()]).toMatchObject([{ unlockedIndex: 1 }]);
    expect(selectChallenges(state)).toMatchObject([{ status: 'active', daysMet: 1 }]);
    expect(state.drafts.forms.new).toMatchObject({ minutes: '15', note: 'Half typed' });
    expect(selectTimer(state)).toMatchObject({ countdownMinutes: 8 });
    expect(selectReminders(state)).toHaveLength(1);
    expect(selectReply(state, groupCalls.list()).groups).toMatchObject([{ name: 'Tuesday drums' }]);
    expect(await phone.dispatch(recoverRuns)).toBe(2);
});
