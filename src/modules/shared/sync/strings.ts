export const sync = {
    deletedSeveral: '{{count, number}} deleted',
};
