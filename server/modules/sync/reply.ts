import { isDeepStrictEqual } from 'node:util';

import { SYNCED_KINDS, type SyncedKind, type SyncReply } from '@/src/domain/contract/sync';

import { PULLED_KINDS, type PulledKind } from '../../db/tables';
import type { Write } from '../../http/compression';

type Row = { id: string; replacedNotes?: number[] };

/** Builds a reply from JSON text, since parsing a long log only to write it again would cost more than reading it. */
export interface ReplyWriter {
    /** Takes rows as JSON, with commas between them. */
    add(kind: PulledKind, json: string): void;
    finish(rest: Omit<SyncReply, PulledKind>): void;
}

export type PushedRows = Record<SyncedKind, Row[]>;

/** The server's version of each row that it did not take as sent, by id. */
function corrections(sentRows: Row[], heldRows: Row[]): Map<string, Row | undefined> {
    const held = new Map(heldRows.map((row) => [row.id, row]));
    const differing = sentRows.filter(
        ({ replacedNotes: _pushOnly, ...sent }) => !isDeepStrictEqual(sent, held.get(sent.id)),
    );
    return new Map(differing.map(({ id }) => [id, held.get(id)]));
}

/** Entries, which are nearly all of a long reply, are written as they come. Corrections that the page lacks come last. */
export function startReply(write: Write, sent: PushedRows, held: PushedRows): ReplyWriter {
    const owed = new Map<PulledKind, Map<string, unknown>>(
        SYNCED_KINDS.map((kind) => [kind, corrections(sent[kind], held[kind])]),
    );
    const lists: Partial<Record<PulledKind, string>> = {};
    function append(kind: PulledKind, json: string): void {
        const text = lists[kind] === undefined ? json : `,${json}`;
        if (kind === 'entries') write(text);
        lists[kind] = kind === 'entries' ? '' : (lists[kind] ?? '') + text;
    }

    write('{"entries":[');
    return {
        add(kind, json) {
            const rows = owed.get(kind);
            if (rows?.size) for (const { id } of JSON.parse(`[${json}]`) as Row[]) rows.delete(id);
            append(kind, json);
        },
        finish(rest) {
            for (const [kind, rows] of owed) for (const row of rows.values()) append(kind, JSON.stringify(row));
            for (const kind of PULLED_KINDS) if (kind !== 'entries') write(`],"${kind}":[${lists[kind] ?? ''}`);
            write(`],${JSON.stringify(rest).slice(1)}`);
        },
    };
}
