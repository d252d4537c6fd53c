import { randomUUID } from 'node:crypto';

import { groupCalls } from '@/src/api/groupCalls';
import {
    cancelChallenge,
    selectActiveChallenges,
    selectChallenges,
    startChallenge,
} from '@/src/db/challenges/challenges';
import { markOutcomeSeen, selectHomeChallenges } from '@/src/db/challenges/onHome';
import { addDays, DAY_MS } from '@/src/domain/dates/calendar';

import { startGroup, TERMS } from './groupSupport';
import { startStandIn } from '../support/standIn';
import { TestDevice } from '../support/testDevice';

let server, teacher, student, group;

const add = (phone, kind, body) => phone.account.call(groupCalls.add(group.id, kind, body));

beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.close());
beforeEach(async () => {
    server.heal();
    ({ teacher, student, group } = await startGroup(server));
});

test('Home has a coming challenge, and keeps an ended one until its outcome has been seen', async () => {
    const { today } = student.state.status;
    const { id } = await add(teacher, 'challenges', { ...TERMS, days: 1, startDate: addDays(today, 1) });
    await student.account.sync();
    student.online = false;
    const onHome = () => selectHomeChallenges(student.state).map(({ status }) => status);
    student.dispatch(markOutcomeSeen(id));
    expect(onHome()).toEqual(['active']);

    await student.account.flush();
    student.clockSkew = 3 * DAY_MS;
    await student.start();
    expect(onHome()).toEqual(['failed']);
    student.dispatch(markOutcomeSeen(id));
    await student.account.flush();
    await student.start();
    expect(onHome()).toEqual([]);

    await student.log({ date: addDays(today, 1) });
    expect(onHome()).toEqual(['completed']);
    student.dispatch(markOutcomeSeen(id));
    expect(onHome()).toEqual([]);
});

test('an own challenge is started and cancelled offline, and reaches the server later', async () => {
    student.online = false;
    const [kept, dropped] = [randomUUID(), randomUUID()];
    for (const id of [kept, dropped]) await student.dispatch(startChallenge({ ...TERMS, id }));
    await student.dispatch(cancelChallenge(dropped));
    await student.log({ minutes: 5 });
    await student.log({ minutes: 50, date: addDays(student.state.status.today, -1) });
    await student.start();
    expect(selectActiveChallenges(student.state)).toMatchObject([{ id: kept, daysMet: 1 }]);

    student.online = true;
    await student.account.sync();
    const tablet = await new TestDevice(server.url).signIn(student.session.username);
    expect(
        selectChallenges(tablet.state)
            .map(({ status }) => status)
            .sort(),
    ).toEqual(['active', 'cancelled']);
});
