import fc from 'fast-check';

import { minutesField, noteField } from '@/src/domain/contract/entries';
import { countCodePoints, typedNumber } from '@/src/domain/contract/fields';
import { fingerprint } from '@/src/domain/text/fingerprint';
import { foldText, hasTerms, markTerms, searchTerms } from '@/src/domain/text/search';

const anyText = fc.string({ unit: 'binary' });

test('a note’s length counts code points', () => {
    fc.assert(
        fc.property(anyText, (text) => countCodePoints(text) === [...text].length),
        { seed: 41 },
    );
    expect(
        ['🥁'.repeat(500), '🥁'.repeat(501), 'a'.repeat(501), 'a\0', '\ud83e'].map(
            (note) => noteField.safeParse(note).success,
        ),
    ).toEqual([true, false, false, false, false]);
});

test.each(
    [
        [' 25 ', 25],
        ['025', 25],
        ['25,0', 25],
        ['600', 600],
        ['0'],
        ['601'],
        ['12.5'],
        ['1.000'],
        ['1e2'],
        ['-5'],
        [''],
    ].map(([typed, minutes]) => [typed, minutes]),
)('typing "%s" gives %s minutes', (typed, minutes) => {
    expect(typedNumber(minutesField).safeParse(typed).data).toBe(minutes);
});

test.each([
    ['jorg', 'Flams für Jörg', ['Jörg']],
    ['CAFÉ gig', 'the gig at the cafe\u0301', ['gig', 'cafe\u0301']],
    ['strasse', '🥁 Straße', ['Straße']],
    ["don't", 'Don’t rush', ['Don’t']],
    ['(a+b)', 'x (a+b) y', ['(a+b)']],
    ['hi-hat', 'open hi hat', ['hi hat']],
    ['hihat', 'Hi Hats, then hi–hat', ['Hi Hat', 'hi–hat']],
    ['hi hat', 'hihat', ['hihat']],
    ['paradiddle', 'a para-diddle', ['para-diddle']],
    ['p12', 'Stick Control p 12.', ['p 12']],
    ['１２０', 'at 120', ['120']],
])('searching for %s ignores case, accents, hyphens and spaces', (query, text, found) => {
    const terms = searchTerms(query);
    expect(hasTerms(foldText(text), terms)).toBe(true);
    expect(markTerms(text, terms).flatMap((run) => (run.found ? [run.text] : []))).toEqual(found);
});

test.each([
    ['tom', 'hard to make'],
    ['rest', 'more steady'],
    ['hihat', 'hi\nhat'],
])('"%s" is not found by chance across the words of %j', (query, text) => {
    expect(hasTerms(foldText(text), searchTerms(query))).toBe(false);
});

test('marking never changes the text', () => {
    fc.assert(
        fc.property(
            anyText,
            anyText,
            (text, query) =>
                markTerms(text, searchTerms(query + text.slice(0, 2)))
                    .map((run) => run.text)
                    .join('') === text,
        ),
        { seed: 42 },
    );
});

test('fingerprints, which place stored rows, are FNV-1a', () => {
    expect(['', 'a', 'foobar'].map(fingerprint)).toEqual([0x811c9dc5, 0xe40c292c, 0xbf9cf968]);
});
