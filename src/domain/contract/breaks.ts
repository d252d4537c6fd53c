import * as z from 'zod';

import { dateField, idField } from './fields';
import { versionShape } from './rows';

export const MAX_BREAKS = 5000;

/** A week off. It is marked by its middle day, so it stays in place when the week's first day changes. */
export const breakSchema = z.object({ id: idField, date: dateField, ...versionShape });

export type Break = z.output<typeof breakSchema>;
