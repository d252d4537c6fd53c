import { randomUUID } from 'node:crypto';

import { saveOwnMilestone } from '@/src/db/milestones/ownMilestones';
import { selectMoments } from '@/src/db/milestones/progress';
import { removeRows } from '@/src/db/sync/removals';
import { removalsSettled } from '@/src/db/sync/undoable';

import { type StandIn, startStandIn } from '../support/standIn';
import { TestDevice } from '../support/testDevice';

const GIG = { title: 'First gig', date: '2020-05-09', badge: 'gig', exerciseId: null };

let server: StandIn;
let phone: TestDevice;
let tablet: TestDevice;
let id: string;

async function syncBoth(): Promise<void> {
    for (const device of [phone, tablet, phone]) await device.account.sync();
}

beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.close());
beforeEach(async () => {
    id = randomUUID();
    phone = await new TestDevice(server.url).signIn(`drummer-${id.slice(0, 8)}`);
    tablet = await new TestDevice(server.url).signIn(`drummer-${id.slice(0, 8)}`);
    phone.online = false;
    await phone.dispatch(saveOwnMilestone(id, GIG));
    await phone.start();
    phone.online = true;
    await syncBoth();
});

test('one that was added offline reaches the other device, and edits of different fields both stay', async () => {
    await phone.dispatch(saveOwnMilestone(id, { ...GIG, title: 'Our first gig' }, GIG));
    await syncBoth();
    // The tablet's form was opened before that edit arrived.
    await tablet.dispatch(saveOwnMilestone(id, { ...GIG, exerciseId: 'flam' }, GIG));
    await syncBoth();
    for (const { state } of [phone, tablet]) {
        expect(selectMoments(state)).toMatchObject([{ ...GIG, title: 'Our first gig', exerciseId: 'flam' }]);
    }
});

test('Undo brings a deleted one back', async () => {
    const removal = await phone.dispatch(removeRows('ownMilestones', [id]));
    expect(selectMoments(phone.state)).toEqual([]);
    await removal.undo();
    await syncBoth();
    expect(selectMoments(tablet.state)).toMatchObject([GIG]);
});

test('saving a form whose milestone was deleted elsewhere loses nothing', async () => {
    await tablet.dispatch(removeRows('ownMilestones', [id]));
    tablet.dispatch(removalsSettled());
    await syncBoth();
    expect(selectMoments(phone.state)).toEqual([]);
    await phone.dispatch(saveOwnMilestone(id, { ...GIG, badge: 'star' }, GIG));
    await syncBoth();
    expect(selectMoments(tablet.state)).toMatchObject([{ ...GIG, badge: 'star' }]);
});
