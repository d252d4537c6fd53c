export const dataExport = {
    title: 'Export',
    withNotes: 'Include my notes',
    withNotesDetail: 'Switch off to hand your log to a teacher',
    csv: { title: 'Export my log', detail: 'A CSV file, for a spreadsheet' },
    json: { title: 'Export everything', detail: 'A JSON file with all your data' },
    working: 'Making the file…',
    percent: '{{percent}}%',
    done: 'Made {{name}}.',
    missing: {
        history: 'It holds only part of your log.',
        latest: 'This device could not sync, so anything new from your other devices is not in it.',
        groups: 'Your groups are left out, because the server did not give them.',
    },
    partial: {
        title: 'Your log is not all here yet',
        message:
            'This device is still fetching your log, so the file would hold only part of it. Connect and wait a moment to get it all.',
        confirm: 'Export the part that is here',
    },
};
