export const boards = {
    title: 'Boards',
    detail: 'Drum Points and the worldwide leaderboard',
    names: { yearly: 'This year', allTime: 'All time', worldwide: 'Worldwide' },
    headings: {
        yearly: 'Drum Points in {{year}}',
        allTime: 'Drum Points of all time',
        worldwide: 'Practice days, {{ages}}',
    },
    ages: {
        '0-12': 'age 12 and under',
        '13-16': 'ages 13 to 16',
        '17-25': 'ages 17 to 25',
        '26-40': 'ages 26 to 40',
        '41+': 'age 41 and over',
    },
    rank: 'Your rank',
    points: {
        value: 'Your points',
        unranked: 'Play for a full minute in the Trainer to earn your first point.',
        tooOld: 'Drum Points are earned up to the age of {{age}}, so you have none on this board.',
        counts: 'A point is a full minute in the Trainer, up to {{most}} a day, from the day of signing up. Time played on two devices at once counts once.',
        off: 'Drum Points are switched off',
        offHint:
            'Switch them on in Settings to see these boards. Other young drummers will see your first name and points.',
    },
    days: {
        value: 'Your days',
        unranked: 'Log some practice to get your place.',
        counts: 'A day counts if it has any logged practice, from {{days}} days before signing up.',
        off: 'You are not on the worldwide leaderboard',
        offHint:
            'Switch it on in Settings to see it. Drummers in your age group will see your first name and practice days.',
    },
    openSettings: 'Open Settings',
    empty: 'Nobody is on this board yet',
    footnote: 'The top {{size}}, by first name only. Equal scores share a rank.',
};
