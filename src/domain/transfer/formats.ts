// All that needs the CSV and workbook libraries. The app loads this module when an import or an export begins.

export { openFile } from './file/openFile';
export { previewImport } from './previewImport';
export { writeLog } from './writeLog';
