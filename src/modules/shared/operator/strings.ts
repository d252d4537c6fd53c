export const operator = {
    title: 'Whoever runs your server',
    noContact: 'Ask your teacher, or whoever gave you this app, how to reach them.',
    unreachable: 'Their contact will show here when you are online.',
    privacy: 'Privacy',
    privacyDetail: 'What is stored, and who looks after it',
};
