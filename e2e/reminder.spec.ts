import { createAccount } from './support/accounts';
import { button, expect, inspectScreen, openTab, signIn, test, text } from './support/app';

test('a reminder time chosen on the web is kept for the phone, and shown by each clock', async ({
    page,
    newDevice,
}) => {
    const account = await createAccount();
    const stored = async () => (await account.call('GET', '/profile')).reminderTime;
    const reminder = page.getByRole('switch', { name: /Daily reminder/ });
    await signIn(page, account);
    await openTab(page, 'Settings');
    await expect(text(page, /Reminders and countdown alerts come in the phone app/)).toBeVisible();
    await reminder.click();
    await inspectScreen(page, 'reminder-on');

    await button(page, /Reminder time\s*5:00\sPM/).click();
    const time = page.getByRole('dialog').getByLabel('Reminder time');
    await inspectScreen(page, 'reminder-time');
    await time.fill('');
    await button(page, 'Done').click();
    await expect(text(page, 'Choose both the hour and the minutes.')).toBeVisible();
    await time.fill('18:45');
    await button(page, 'Done').click();
    await expect(button(page, /6:45\sPM/)).toBeVisible();
    await expect.poll(stored).toBe('18:45');

    const british = await newDevice({ locale: 'en-GB' });
    await signIn(british, account);
    await openTab(british, 'Settings');
    await expect(button(british, /18:45/)).toBeVisible();

    await reminder.click();
    await expect.poll(stored).toBeNull();
    await reminder.click();
    await expect.poll(stored).toBe('18:45');
});
