import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { anEntry, createAccount, daysAgo } from './support/accounts';
import {
    button,
    byId,
    choose,
    expect,
    expectSynced,
    field,
    inspectScreen,
    openTab,
    saveForm,
    signIn,
    syncNow,
    test,
    text,
} from './support/app';
import { CATALOGUE } from '../src/domain/catalogue';

const aPiece = (title: string, fields = {}) => ({ id: randomUUID(), title, updatedAt: Date.now(), ...fields });
const played = ({ id }, days: number, minutes: number, bpm?: number, note = '') =>
    anEntry({ date: daysAgo(days), minutes, note, exerciseIds: [id], parts: [{ exerciseId: id, bpm }] });
const card = (page: Page, title: string) => button(page, new RegExp(`^${title},`));

async function openPieces(page: Page): Promise<void> {
    await openTab(page, 'Log');
    await openTab(page, 'Pieces');
}

async function signInWith(page: Page, pieces, entries) {
    const account = await createAccount({ entries });
    await account.upload(pieces, 'pieces');
    await signIn(page, account);
    await openPieces(page);
    return account;
}

test('a song typed in the picker gets a page with its tempo, target, notes and a line for next time', async ({
    page,
}) => {
    await signIn(page, await createAccount());
    await openPieces(page);
    await inspectScreen(page, 'pieces-empty');
    await openTab(page, 'Entries');
    await button(page, 'Log practice').click();
    await field(page, 'Minutes').fill('15');
    await button(page, /^Link an exercise/).click();
    await field(page, 'Search or add a piece').fill('x'.repeat(81));
    await expect(page.getByRole('alert')).toHaveText('Use 80 characters or fewer.');
    await field(page, 'Search or add a piece').fill('Rosanna');
    await inspectScreen(page, 'picker-add');
    await button(page, /^Add “Rosanna”/).click();
    await expect(page.getByRole('checkbox', { name: 'Rosanna' })).toBeChecked();
    await inspectScreen(page, 'picker-added');
    await button(page, 'Done').click();
    await field(page, 'Tempo of Rosanna in BPM').fill('72');
    await field(page, 'Note').fill('Ghost notes too loud');
    await saveForm(page);

    await openTab(page, 'Pieces');
    await button(page, 'Rosanna, 15 min, 72 BPM, Today').click();
    await expect(byId(page, 'piece-note')).toHaveText('Today15 min · 72 BPMGhost notes too loud');
    await button(page, 'Set a target tempo').click();
    await field(page, 'Target tempo in BPM').fill('860');
    await choose(page, 'Songs');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('Enter a tempo from 20 to 400 BPM.');
    await inspectScreen(page, 'piece-editor');
    await field(page, 'Target tempo in BPM').fill('86');
    await saveForm(page);
    await expect(byId(page, 'tempo-target')).toHaveText('14 BPM to go');

    await button(page, 'Pin a line for next time').click();
    await field(page, 'Next time').fill('Start at the bridge');
    await button(page, 'Close').click();
    await expect(text(page, 'Your changes are not saved.')).toBeVisible();
    await saveForm(page);
    await inspectScreen(page, 'piece-first');
    await button(page, 'Log this').click();
    await expect(field(page, 'Tempo of Rosanna in BPM')).toBeVisible();
    await expect(text(page, 'Start at the bridge')).toBeVisible();
});

test('a typed name is never taken for a longer one, or dropped by the picker’s main button', async ({ page }) => {
    await signInWith(page, [aPiece('Syncopation p. 12')], []);
    await page.goto('/app/entry/new');
    await button(page, /^Link an exercise/).click();
    const search = field(page, 'Search or add a piece');
    await search.fill('Syncopation p. 1');
    await search.press('Enter');
    await expect(page.getByRole('checkbox', { name: 'Syncopation p. 12' })).not.toBeChecked();
    await button(page, /^Add “Syncopation p. 1”/).click();
    await expect(search).toHaveValue('');

    await search.fill('Africa');
    await button(page, 'Add and finish').click();
    await expect(byId(page, 'item')).toHaveText([/^Syncopation p. 1\D/, /^Africa/]);
    await expect(search).toBeHidden();
});

test('the list goes by folder or by neglect, and a page tells the whole story', async ({ page }) => {
    const [rosanna, africa, book, groove, old] = [
        aPiece('Rosanna', { folder: 'Songs', targetBpm: 86 }),
        aPiece('Africa', { folder: 'Songs', targetBpm: 92 }),
        aPiece('Stick Control, page 5', { folder: 'Books' }),
        aPiece('Half-time shuffle with the ride bell on every offbeat and a very long name'),
        aPiece('Wipe Out', { archived: true }),
    ];
    const climb = [60, 64, 64, 62, 68, 72, 70, 76, 80, 78];
    const entries = [
        ...climb.map((bpm, step) =>
            played(rosanna, 28 - step * 3, 20, bpm, `Note ${step + 1}: the shuffle is settling.`),
        ),
        played(africa, 45, 30, 94),
        played(book, 9, 10),
        played(CATALOGUE[0], 2, 5, 100),
    ];
    await signInWith(page, [rosanna, africa, book, groove, old], entries);
    await expect(byId(page, 'piece')).toHaveText([
        /^Stick/,
        /^Africa6 weeks ago/,
        /78 of 86 BPM/,
        /Not played yet/,
        /100 BPM/,
    ]);
    await inspectScreen(page, 'pieces-folders');
    await choose(page, 'Neglected first');
    await expect(byId(page, 'piece')).toHaveText([/^Africa/, /^Stick/, /^Half-time/, /^Rosanna/, /100 BPM/]);
    await inspectScreen(page, 'pieces-neglected');
    await field(page, 'Search pieces').fill('wipeout');
    await expect(byId(page, 'piece')).toHaveText([/^Wipe Out/]);
    await field(page, 'Search pieces').fill('');

    await card(page, 'Rosanna').click();
    await expect(byId(page, 'piece-time')).toHaveText('3 h 20 min');
    await expect(byId(page, 'best-tempo')).toHaveText('80');
    await inspectScreen(page, 'piece-page');
    await button(page, 'Read from the start').click();
    await button(page, 'Show 5 more').click();
    await expect(byId(page, 'piece-note')).toHaveText(climb.map((_bpm, step) => new RegExp(`Note ${step + 1}:`)));
    await button(page, /^Delete piece/).scrollIntoViewIfNeeded();
    await inspectScreen(page, 'piece-foot');
    await button(page, 'See its 10 entries in the log').click();
    await expect(text(page, /^10 entries/)).toBeVisible();

    await openTab(page, 'Stats');
    await button(page, 'Rosanna: 3 h 20 min').click();
    await expect(byId(page, 'latest-tempo')).toHaveText('78');
});

test('trainer runs feed the chart of an exercise', async ({ page }) => {
    const [exercise] = CATALOGUE;
    const [bpm] = exercise.ladder;
    const account = await signInWith(page, [], [played(exercise, 5, 5, bpm - 10)]);
    const run = { id: randomUUID(), exerciseId: exercise.id, bpm, rating: 'ok', seconds: 40, at: Date.now() };
    await account.upload([run], 'attempts');
    await syncNow(page);
    await card(page, exercise.name).click();
    await expect(page.getByRole('img', { name: new RegExp(`^From ${bpm - 10} BPM .* to ${bpm} BPM`) })).toBeVisible();
    await inspectScreen(page, 'piece-exercise');
    await button(page, 'Open in the Trainer').click();
    await expect(text(page, 'Tempo ladder')).toBeVisible();
});

test('pieces are renamed, merged, archived and deleted, and the practice stays', async ({ page }) => {
    const [typo, song] = [aPiece('Rosana'), aPiece('Rosanna')];
    const entries = [played(typo, 2, 10), played(song, 1, 20), played({ id: randomUUID() }, 3, 5)];
    await signInWith(page, [typo, song], entries);
    await card(page, 'Rosana').click();
    await button(page, 'Edit piece').click();
    await field(page, 'Title').fill('rosanna');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('You have a piece with this title already.');
    await field(page, 'Title').fill('Toto song');
    await saveForm(page);

    await button(page, /^Merge into another/).click();
    await choose(page, 'Rosanna');
    await expect(byId(page, 'piece-time')).toHaveText('30 min');
    await button(page, 'Separate Toto song').scrollIntoViewIfNeeded();
    await inspectScreen(page, 'piece-merged');
    await button(page, /^Archive/).click();
    await button(page, 'Back').click();
    await expect(byId(page, 'piece')).toHaveCount(0);
    await button(page, 'Show archived (1)').click();
    await card(page, 'Rosanna').click();
    await button(page, /^Bring back/).click();

    await button(page, /^Delete piece/).click();
    await expect(text(page, 'Keep track of what you play')).toBeVisible();
    await openTab(page, 'Entries');
    await expect(byId(page, 'entry')).toHaveText([/Deleted piece/, /Deleted piece/, /Piece not synced yet/]);
    await button(page, 'Undo').click();
    await expect(byId(page, 'entry')).toHaveText([/Rosanna/, /Rosanna/, /Piece not synced yet/]);
});

test('two devices that add the same title offline end with one piece', async ({ page, newDevice }) => {
    const account = await createAccount();
    const devices = [page, await newDevice()];
    for (const [index, device] of devices.entries()) {
        await signIn(device, account);
        await openPieces(device);
        await expectSynced(device);
        await device.context().setOffline(true);
        await button(device, 'Add a piece').click();
        await field(device, 'Title').fill('Africa');
        if (index === 1) await field(device, 'Target tempo in BPM').fill('92');
        await saveForm(device);
    }
    for (const device of [...devices, page]) {
        await device.context().setOffline(false);
        await syncNow(device);
    }
    for (const device of devices) await expect(byId(device, 'piece')).toHaveText([/^Africa.*Target 92 BPM/]);
});

test('an own challenge counts the minutes on a piece', async ({ page }) => {
    const song = aPiece('Rosanna');
    const parts = [{ exerciseId: song.id, minutes: 4 }];
    await signInWith(page, [song], [anEntry({ minutes: 15, exerciseIds: [song.id, CATALOGUE[0].id], parts })]);
    await page.goto('/app/challenges/new');
    await button(page, /: Any practice$/).click();
    await choose(page, 'Rosanna');
    await button(page, /^Start/).click();
    await expect(text(page, /Rosanna/)).toBeVisible();
    await expect(text(page, /6 min to go/)).toBeVisible();
});
