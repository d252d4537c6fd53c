export const played = {
    tempo: '{{bpm}} BPM',
    atTempo: '{{name}} at {{bpm}}',
    practice: 'Practice',
};
