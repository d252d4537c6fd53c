export const auth = {
    icon: 'A snare drum',
    tagline: 'Your private practice companion',
    promise: 'No e-mail, no ads, no tracking.',
    username: 'Username',
    password: 'Password',
    newPassword: 'New password',
    passwordHint: 'At least {{min}} characters.',
    signIn: 'Sign in',
    newHere: 'New here? Pick a username and a password, then sign in.',
    forgot: 'Forgot your password?',
    create: {
        title: 'Start a new account with this name?',
        message: 'Nobody is called “{{username}}” yet. If you already have a log, cancel and check the spelling.',
        confirm: 'Start a new account',
    },
    notices: {
        sessionEnded: 'Please sign in again. Anything unsent is kept, and is sent when you do.',
        deleted: 'Your account is deleted, and so is everything in it. Other devices clear it when they next connect.',
        deletedElsewhere: 'This account was deleted, so it has been removed from this device.',
    },
    recover: {
        title: 'Reset password',
        intro: 'Use the recovery code that you were shown when you started your account.',
        code: 'Recovery code',
        submit: 'Reset password',
    },
    code: {
        title: 'Your recovery code',
        intro: 'If you ever forget your password, this code is the only way back to your log.',
        advice: 'Write it down with your username and keep it somewhere safe, or give it to a parent. It is shown only now.',
        confirm: 'I have written it down',
    },
};
