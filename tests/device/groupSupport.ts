import { randomUUID } from 'node:crypto';

import { groupCalls } from '@/src/api/groupCalls';
import { changeSettings } from '@/src/db/profile/profile';

import { TestDevice } from '../support/testDevice';

export const TERMS = { exerciseId: null, minutesPerDay: 5, days: 7 };

export async function signUp(server, firstName) {
    const phone = await new TestDevice(server.url).signIn(randomUUID());
    await phone.dispatch(changeSettings({ firstName }));
    await phone.account.sync();
    return phone;
}

/** The devices of a teacher and a student, in a group with one post. */
export async function startGroup(server) {
    const [teacher, student] = [await signUp(server, 'Tess'), await signUp(server, 'Mirabel')];
    const group = await teacher.account.call(groupCalls.create({ name: 'Tuesday drums' }));
    await student.account.call(groupCalls.join(group.inviteCode));
    await teacher.account.call(groupCalls.add(group.id, 'posts', { text: 'Bring sticks' }));
    return { teacher, student, group };
}
