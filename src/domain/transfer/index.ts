export { MAX_IMPORT_BYTES } from './limits';
export { IMPORT_MESSAGES, type ImportMessage, inEnglish } from './messages';
export { type ImportPlan, planImport } from './planImport';
export { readLog } from './readLog';
export type * from './types';
export { writeLog } from './writeLog';
export { isImportId, withImportIds } from './importIds';
