export const account = {
    seenBy: {
        title: 'Who can see what',
        footnote:
            'Everything is kept on this device and on the server. Whoever runs the server can read what is there. There are no ads and no tracking.',
        notes: { title: 'Your notes', detail: 'Only you and whoever runs the server. Never a teacher or a group.' },
        log: {
            title: 'Your log and progress',
            detail: 'No other drummer sees your entries, trainer attempts, milestones or own challenges.',
        },
        groups: {
            title: 'In your groups',
            detail: 'Members see your first name, streak, minutes in the last 7 days, cheers, awards and posts. A teacher sees how a challenge that they gave you is going.',
        },
        boards: {
            title: 'On the boards',
            detail: 'Only if you switch them on: your first name with your Drum Points, or with your practice days in your age group.',
        },
        details: {
            title: 'Your details',
            detail: 'No other drummer sees your username, birth year, time zone or settings. Your password is stored scrambled, so nobody can read it.',
        },
    },
    yourData: 'Your data',
    security: 'Account',
    signOutOthers: {
        title: 'Sign out everywhere else',
        detail: 'For a lost phone or a borrowed tablet',
        question: 'Sign out everywhere else?',
        message: 'Your other devices will ask for your password when they next connect. You stay signed in here.',
        confirm: 'Sign them out',
        done: 'Your other devices are signed out',
    },
    deletion: {
        title: 'Delete account',
        rowDetail: 'Remove your account and everything in it',
        heading: 'Delete “{{username}}”?',
        owner: 'This is {{firstName}}’s account.',
        warning: 'Everything in it goes, from the server and from all your devices. This cannot be undone.',
        whatGoes: 'What will be deleted',
        alsoGoes: 'Your name, settings, drafts and reminders go too.',
        onlyHere: 'Counted on this device. Your account may hold more.',
        counts: {
            entries: 'Entries',
            notes: 'Notes',
            minutes: 'Practice time',
            milestones: 'Milestones',
            attempts: 'Trainer attempts',
            challenges: 'Challenges',
            points: 'Drum Points',
            memberships: 'Groups you are in',
        },
        copyFirst: 'Keep a copy first',
        groups: {
            title: 'Groups you teach',
            members_one: '1 member: you',
            members_other: '{{count, number}} members, including you',
            confirm_one: 'Delete this group too',
            confirm_other: 'Delete these {{count, number}} groups too',
            footnote:
                'Their posts, calendars and Halls of Fame go, and challenges that you gave are cancelled. Students keep their own logs, points and milestones.',
            unconfirmed: 'First switch on the deletion of your groups, above.',
        },
        typeWord: 'Type {{word}} to confirm',
        submit: 'Delete my account',
        working: 'Deleting…',
        keep: 'Keep my account',
        outcomes: {
            offline: 'You need a connection to delete your account. Nothing has been changed.',
            failed: 'The server had a problem, so your account was not deleted. Everything is still here. Please try again later.',
            groupsChanged: 'You have a new group, so nothing was deleted. Check your groups above and confirm again.',
        },
        unknown: {
            title: 'We do not know yet if it worked',
            hint: 'The server did not answer. The app will find out as soon as it can, even if you close it now, and will tell you.',
            check: 'Check now',
        },
        notDeleted: {
            title: 'Your account was not deleted',
            message: 'The deletion did not go through, so everything is still here.',
            banner: 'Your account was not deleted. Everything is still here, and you can try again.',
            signedOut: 'You were signed out, so your account was not deleted.',
        },
        signedOut: {
            title: 'Delete your Drum Practice Log account',
            message:
                'You can do it here, with or without your phone. It removes your log, notes, milestones, trainer progress, points and place in any group. It cannot be undone.',
            next: 'Sign in first, so that we know which account is yours. You will see what goes, and can keep a copy, before anything is deleted.',
            action: 'Sign in to continue',
        },
    },
};
