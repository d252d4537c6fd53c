import type { FastifyRequest } from 'fastify';

import { isDeletion } from '@/src/domain/contract/rows';
import { SYNCED_KINDS } from '@/src/domain/sync/kinds';

// These store nothing new, or what protects their caller.
const NEVER_GROWS = /^\/(auth\/|profile$)|\/(leave|code)$/;

/** Whether a call would store more. Reading, deleting, signing in and changing settings do not. */
export function addsData({ method, routeOptions: { url = '' }, body }: FastifyRequest): boolean {
    if (url !== '/sync') return ['POST', 'PUT', 'PATCH'].includes(method) && !NEVER_GROWS.test(url);
    const lists: unknown[] = SYNCED_KINDS.map((kind) => Object(body)[kind]);
    return lists.some((rows) => Array.isArray(rows) && rows.some((row) => !isDeletion(Object(row))));
}
