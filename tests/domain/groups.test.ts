import { ageGroupOf, boardFirstName, canViewBoard } from '../../src/domain/contract/boards';
import { isIssuableCode, tidyCode } from '../../src/domain/contract/groups';
import { rosterOf } from '../../src/domain/groups/roster';

describe('invite codes', () => {
    it('ignore case and spaces', () => {
        expect(tidyCode(' ab3 xy9\n')).toBe('AB3XY9');
    });

    it('have six signs that cannot be misread, and are never ZZZZZZ', () => {
        const codes = ['AB3XY9', 'ZZZZZZ', 'AB3XY', 'AB3XY0', 'AB3XYO', 'AB3XY1', 'AB3XYI'];
        expect(codes.filter(isIssuableCode)).toEqual(['AB3XY9']);
    });
});

describe('a roster', () => {
    const members = ['Zoe', 'noah', 'Mia', 'Zoë', 'Ann', 'MIA'].map((firstName, number) =>
        number === 0 ? { firstName, role: 'teacher' } : { firstName, number, role: 'student' },
    );
    const names = (list) => rosterOf(list).map(({ name }) => name);

    it('has the teacher first, then names in order, with a number on those that are shared', () => {
        expect(names(members)).toEqual(['Zoe', 'Ann', 'Mia #2', 'MIA #5', 'noah', 'Zoë #3']);
    });

    it("keeps a student's number when a namesake leaves", () => {
        const third = { firstName: 'Mia', number: 6, role: 'student' };
        expect(names([members[5], third])).toEqual(['MIA #5', 'Mia #6']);
    });
});

describe('boards', () => {
    it('split ages as 12, 16, 25 and 40 end', () => {
        expect([0, 12, 13, 16, 17, 25, 26, 40, 41, 99].map((age) => ageGroupOf(age).id)).toEqual(
            ['0-12', '13-16', '17-25', '26-40', '41+'].flatMap((id) => [id, id]),
        );
    });

    it('show the first word of a name', () => {
        expect(['Anne-Marie Smith', 'Ken\u3000Sato', 'Jo'].map(boardFirstName)).toEqual(['Anne-Marie', 'Ken', 'Jo']);
    });

    it('are open only to those who may be on them', () => {
        const profile = { birthYear: 2010, drumPointsEnabled: true, worldwideOptIn: false };
        const open = (changes: object, today: string) =>
            (['yearly', 'allTime', 'worldwide'] as const).filter((board) =>
                canViewBoard(board, { ...profile, ...changes }, today),
            );
        expect(open({}, '2026-12-31')).toEqual(['yearly', 'allTime']);
        expect(open({}, '2027-01-01')).toEqual(['allTime']);
        expect(open({ drumPointsEnabled: false, worldwideOptIn: true }, '2026-12-31')).toEqual(['worldwide']);
    });
});
