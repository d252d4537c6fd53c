import type { Page } from '@playwright/test';

import { createAccount, type TestAccount } from './accounts';
import { button, openTab, signIn } from './app';
import type { Group } from '../../src/domain/contract/groups';

export const GROUP_NAME = 'Tuesday drums';

/** A teacher and their group, made through the API. */
export async function createClass(name = GROUP_NAME) {
    const teacher = await createAccount({ firstName: 'Tess' });
    const group = await teacher.call<Group>('POST', '/groups', { name });
    async function addStudent(shape: Parameters<typeof createAccount>[0]): Promise<TestAccount> {
        const student = await createAccount(shape);
        await student.call('POST', '/groups/join', { code: group.inviteCode });
        return student;
    }
    return { teacher, group, path: `/groups/${group.id}`, addStudent };
}

export async function openGroup(page: Page, account: TestAccount, name = GROUP_NAME): Promise<void> {
    await signIn(page, account);
    await openTab(page, 'Groups');
    await button(page, new RegExp(`^${name}`)).click();
}
