import fc from 'fast-check';

import { fitText } from '@/src/modules/milestones/utils/fitText';

test('a picture’s text breaks between words, and ends in an ellipsis where it is cut', () => {
    expect(fitText('10 hours on Rosanna', 28, 200, 3)).toEqual(['10 hours on', 'Rosanna']);
    expect(fitText('A very long title indeed', 28, 200)).toEqual([expect.stringMatching(/^A very.*…$/)]);
});

test('any title keeps to its lines, splits no character, and loses nothing unless it is cut', () => {
    fc.assert(
        fc.property(fc.string({ unit: fc.constantFrom(...'aW 太🥁'), maxLength: 80, size: 'max' }), (title) => {
            const lines = fitText(title, 19, 304, 3);
            expect(lines.length).toBeLessThanOrEqual(3);
            expect(lines.join(' ')).not.toMatch(/\p{Surrogate}/u);
            if (!lines.at(-1).endsWith('…')) expect(lines.join('').replace(/ /g, '')).toBe(title.replace(/ /g, ''));
        }),
        { seed: 16 },
    );
});
