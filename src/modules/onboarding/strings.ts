export const onboarding = {
    title: 'Welcome',
    intro: 'Three quick things, and you are ready to play.',
    nameHint: 'Others see it only in a group or on a board that you join.',
    birthYear: 'Year you were born',
    birthYearHint: 'It decides which boards you can choose to join.',
    goalHint: 'Small and steady wins. You can change it later.',
    timeZone: 'Time zone: {{zone}}, from this device.',
    age: {
        title: 'Do you turn {{age}} this year?',
        message: 'You said that you were born in {{year}}. This cannot be changed later.',
        yes: 'Yes, that is right',
    },
    points: {
        title: 'Collect Drum Points?',
        message:
            'You get one point for every full minute in the Trainer. Your first name and your points show on a board that other young drummers can see.',
        later: 'You can change your mind in Settings at any time.',
        yes: 'Yes, collect points',
        no: 'No, thanks',
        back: 'Change my answers',
    },
    deleteAccount: 'Delete account',
};
