import type { Member } from '../contract/groups';
import { foldText } from '../text/search';

export interface RosterMember extends Member {
    /** The first name, with the student's number if another member has that name too. */
    name: string;
}

/** The members as every list shows them: the teacher, then the students by name and in the order of joining. */
export function rosterOf(members: readonly Member[]): RosterMember[] {
    const keyed = members.map((member) => ({ member, key: foldText(member.firstName).replace(/\s+/g, ' ') }));
    const holders = new Map<string, number>();
    for (const { key } of keyed) holders.set(key, (holders.get(key) ?? 0) + 1);
    const rank = ({ role }: Member): number => (role === 'teacher' ? 0 : 1);
    return keyed
        .sort((a, b) => rank(a.member) - rank(b.member) || a.key.localeCompare(b.key))
        .map(({ member, key }) => ({
            ...member,
            name: member.number && holders.get(key) !== 1 ? `${member.firstName} #${member.number}` : member.firstName,
        }));
}

export function studentsOf(members: readonly Member[]): RosterMember[] {
    return rosterOf(members).filter(({ role }) => role === 'student');
}
