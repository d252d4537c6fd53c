const MEGABYTE = 1024 * 1024;

export const MAX_IMPORT_MEGABYTES = 50;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * MEGABYTE;
export const MAX_UNPACKED_MEGABYTES = 100;
export const MAX_UNPACKED_BYTES = MAX_UNPACKED_MEGABYTES * MEGABYTE;
/** In the rectangles that a workbook's sheets fill, empty cells included. */
export const MAX_WORKBOOK_CELLS = 20_000_000;
export const MAX_IMPORT_ROWS = 200_000;
export const MAX_COLUMNS = 200;
