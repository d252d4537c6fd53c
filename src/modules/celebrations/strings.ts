export const celebrations = {
    kinds: {
        goal: 'Well played',
        streak: 'On a roll',
        milestone: 'New milestone',
        tempo: 'Tempo unlocked',
        level: 'Level up',
    },
    goal: 'Daily goal reached',
    streak_one: 'Streak started',
    streak_other: '{{count, number}} days in a row',
    cheers: {
        goal: 'Every minute counts towards your next badge.',
        streak: 'Keep the beat going tomorrow.',
        milestone: 'A new badge for your collection.',
        tempo: 'The next tempo is ready when you are.',
        level: 'Every exercise in it is at its top tempo.',
    },
    more: 'and {{count, number}} more',
};
