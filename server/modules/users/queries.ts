import { type Selectable, sql } from 'kysely';

import { type DateKey, EARLIEST_DATE } from '@/src/domain/dates/calendar';
import { type DayTotals, NO_PRACTICE } from '@/src/domain/log/dayTotals';
import { type Profile, profileSchema } from '@/src/domain/profile/profile';
import type { PointsByYear } from '@/src/domain/trainer/points';

import { packTotals, unpackTotals } from './packedTotals';
import type { Receipts } from './replays';
import type { Db, Tables } from '../../db/tables';
import { accountDeleted, conflict } from '../../http/refusal';

/** What every reply to a sync needs. */
export interface User {
    id: string;
    /** The last stamp given to one of the user's rows. */
    stamp: number;
    profile: Profile | null;
    points: PointsByYear;
    settledOn: DateKey;
    pendingOn: DateKey | null;
    /** The rules by which all that is derived was last brought up to date. */
    derivedBy: number;
    receipts: Receipts;
    epoch: string;
}

export interface UserWithTotals extends User {
    totals: DayTotals;
}

const EPOCH = sql<string>`(select value from meta where name = 'epoch')`.as('epoch');
const COLUMNS = [
    'id',
    'stamp',
    'profile',
    'points',
    'settled_on',
    'pending_on',
    'derived_by',
    'receipts',
    EPOCH,
] as const;

/** A setting that was added since the profile was stored takes its default. */
export function parseProfile(json: string | null): Profile | null {
    return json === null ? null : profileSchema.parse(JSON.parse(json));
}

export function profileOf({ profile }: User): Profile {
    if (!profile) throw conflict('onboarding_needed', 'Finish setting up your profile first.');
    return profile;
}

function toUser(row: Omit<Selectable<Tables['users']>, 'totals'> & { epoch: string }): User {
    return {
        id: row.id,
        stamp: row.stamp,
        profile: parseProfile(row.profile),
        points: JSON.parse(row.points),
        settledOn: row.settled_on,
        pendingOn: row.pending_on,
        derivedBy: row.derived_by,
        receipts: row.receipts,
        epoch: row.epoch,
    };
}

export async function insertUser(trx: Db, id: string): Promise<void> {
    await trx
        .insertInto('users')
        .values({ id, stamp: 0, points: '{}', settled_on: EARLIEST_DATE, totals: packTotals(NO_PRACTICE) })
        .execute();
}

export async function readUser(db: Db, id: string): Promise<User> {
    return toUser(
        await db.selectFrom('users').select(COLUMNS).where('id', '=', id).executeTakeFirstOrThrow(accountDeleted),
    );
}

/** Locks the user until the transaction ends, so their changes happen one at a time on any number of instances. */
export async function readUserWithTotals(db: Db, id: string): Promise<UserWithTotals> {
    const row = await db
        .selectFrom('users')
        .select([...COLUMNS, 'totals'])
        .where('id', '=', id)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(accountDeleted);
    return { ...toUser(row), totals: unpackTotals(row.totals) };
}

/** Locks in order of id, so that two transactions cannot wait for each other. */
export async function lockUsers(trx: Db, ids: string[]): Promise<Pick<User, 'id' | 'stamp' | 'profile'>[]> {
    if (ids.length === 0) return [];
    const rows = await trx
        .selectFrom('users')
        .select(['id', 'stamp', 'profile'])
        .where('id', 'in', ids)
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();
    return rows.map((row) => ({ ...row, profile: parseProfile(row.profile) }));
}

export async function saveUser(trx: Db, user: UserWithTotals): Promise<void> {
    const { id, stamp, profile, points, settledOn, pendingOn, derivedBy, receipts, totals } = user;
    await trx
        .updateTable('users')
        .set({
            stamp,
            profile: profile && JSON.stringify(profile),
            points: JSON.stringify(points),
            settled_on: settledOn,
            pending_on: pendingOn,
            derived_by: derivedBy,
            receipts,
            totals: packTotals(totals),
        })
        .where('id', '=', id)
        .execute();
}

/** Nobody reaches a group or a board without a profile. */
export function firstNameOf(profile: Profile | null): string {
    return profile?.firstName ?? '';
}
