export const clock = {
    wrong: 'This device’s clock is wrong. It says {{deviceDay}}, but today is {{trueDay}}.',
    use: 'Use {{trueDay}}',
    settled: 'This device’s clock is wrong. The date that will be saved is {{day}}.',
};
