import type { Generated, GeneratedAlways, Kysely } from 'kysely';

/** The tables of rows that devices pull. */
export type PulledTable = 'entries' | 'attempts' | 'challenges' | 'records' | 'progress' | 'milestones';

/** `body` is the row's JSON as it travels. */
export interface SyncedRow {
    user_id: string;
    id: string;
    /** The owner's change counter when the row was last written. No two of a user's rows share one. */
    stamp: number;
    body: string;
}

/** An item of a group's feed. `at` rises strictly within the feed, so it is the paging cursor too. */
interface FeedRow {
    group_id: string;
    id: string;
    user_id: string;
    at: number;
}

export interface Tables {
    meta: { name: string; value: string };
    users: {
        id: string;
        stamp: number;
        /** JSON, or null before onboarding. */
        profile: string | null;
        /** JSON: Drum Points by year. */
        points: string;
        /** The user's "today" when milestones and standings were last derived. */
        settled_on: string;
        /** The first practice day after `settled_on`, which counts once it arrives. */
        pending_on: string | null;
        totals: Buffer;
        /** The rules by which all that is derived was last brought up to date. */
        derived_by: Generated<number>;
        /** Of changes to the profile. */
        receipts: string | null;
    };
    credentials: {
        user_id: string;
        username: string;
        username_key: string;
        password_hash: string;
        recovery_hash: string;
        /** JSON: the hashes of further codes that work. Null once the owner has confirmed one. */
        offered_hashes: string | null;
        /** The hash of the token or recovery code that last set the password, by which a repeat is known. */
        password_set_by: string | null;
    };
    /** `user_id` is null once the account is deleted. */
    tokens: { hash: string; user_id: string | null; revoked: number; issued_at: number; droppable: number };
    /** `body` has no note. `date` is null for a deletion. */
    entries: SyncedRow & { date: string | null; receipts: string | null };
    /** `texts` is JSON: the entry's `note`, and any `otherNotes`. */
    notes: { user_id: string; entry_id: string; texts: string };
    attempts: SyncedRow & { exercise_id: string; at: GeneratedAlways<number> };
    /** Pieces, and every other kind without a table of its own. `live` is 0 for a deletion. */
    records: SyncedRow & { kind: string; live: number; receipts: string | null };
    /** What the rows that a user has pushed count for against their storage limit. */
    usage: { user_id: string; bytes: number };
    /** `rungs` is JSON: what the runs at each rung amount to. */
    progress: SyncedRow & { rungs: string | null };
    /** `reached_on` is null once it is withdrawn. */
    milestones: SyncedRow & { topic: string; reached_on: string | null };
    /** A piece or an exercise. Its practice is in the row of `counts_as`, packed like day totals. `targets` is JSON. */
    items: {
        user_id: string;
        id: string;
        counts_as: string;
        last_day: number | null;
        targets: string;
        minutes: Buffer;
        tempos: Buffer;
    };
    challenges: SyncedRow & { group_id: string | null; assigned_at: number | null };
    groups: { id: string; name: string; teacher_id: string; invite_code: string; created_at: number };
    memberships: {
        group_id: string;
        user_id: string;
        role: 'teacher' | 'student';
        joined_at: number;
        number: Generated<number>;
    };
    /** `user_id` is null for the whole group. Each student's challenge has `at` as its `assigned_at`. */
    assignments: {
        group_id: string;
        id: string;
        user_id: string | null;
        at: number;
        exercise_id: string | null;
        minutes_per_day: number;
        days: number;
        start_date: string;
    };
    posts: FeedRow & { content: string };
    awards: FeedRow & { content: string };
    cheers: FeedRow & { content: string };
    events: { group_id: string; id: string; title: string; starts_at: number; ends_at: number | null };
    /** `moves_in` is the year in which the user outgrows this board's age group. */
    standings: { user_id: string; board: string; value: number; moves_in: number | null };
    /** How many users hold each value on a board. Triggers keep it in step with `standings`. */
    tallies: { board: string; value: number; holders: number };
}

/** The connection pool or a transaction. */
export type Db = Kysely<Tables>;
