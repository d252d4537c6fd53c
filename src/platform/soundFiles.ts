export type SoundName = 'goal' | 'streak' | 'milestone' | 'tempo' | 'level' | 'timerEnd';

export const SOUND_FILES: Record<SoundName, number> = {
    goal: require('../../assets/sounds/goal.wav'),
    streak: require('../../assets/sounds/streak.wav'),
    milestone: require('../../assets/sounds/milestone.wav'),
    tempo: require('../../assets/sounds/tempo.wav'),
    level: require('../../assets/sounds/level.wav'),
    timerEnd: require('../../assets/sounds/timerEnd.wav'),
};
