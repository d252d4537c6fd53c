export const reminder = {
    title: 'Daily reminder',
    detail: 'Stays quiet once your goal is met',
    time: 'Reminder time',
    timeNeeded: 'Choose both the hour and the minutes.',
    notification: 'Time to drum? Even a few minutes count.',
    hints: {
        denied: 'Notifications are off for this app, so you will get no reminders and no alert when a countdown ends.',
        undetermined: 'Allow notifications to get your reminders, and an alert when a countdown ends.',
        unsupported: 'Reminders and countdown alerts come in the phone app. A time that you choose here is used there.',
    },
    allow: 'Allow notifications',
    openSettings: 'Open phone settings',
};
