export const sync = {
    deletedSeveral: '{{count, number}} deleted',
    fetched: 'Fetching your log: {{percent}}% is here.',
    fetchProgress: 'Fetching your log',
    faultHint: 'Something went wrong while syncing. Your changes are on this device. Settings has a problem log.',
};
