import { EDIT_RULES, type EditRules, type SyncedKind } from '@/src/domain/sync/kinds';
import type { Versioned } from '@/src/domain/sync/stamps';

import { pushAttempts } from './attempts';
import { pushChallenges } from './challenges';
import { editableHandler } from './editable';
import { entryStore } from './entries';
import type { Handler } from './handler';
import { recordStore } from './records';

export function handlerOf(kind: SyncedKind): Handler {
    if (kind === 'attempts') return pushAttempts;
    if (kind === 'challenges') return pushChallenges;
    if (kind === 'entries') return editableHandler(EDIT_RULES.entries, entryStore);
    return editableHandler(EDIT_RULES[kind] as EditRules<Versioned>, recordStore(kind));
}
