import { sharedServer } from './harness';
import { IN_MEMORY } from '../../server/db/sqlite';
import { readSettings } from '../../server/settings';
import { contactLink } from '../../src/domain/contract/about';

const inMemory = async () => ({ file: IN_MEMORY });

describe('a server whose operator is named', () => {
    const { operator } = readSettings({
        OPERATOR_NAME: ' Drums & <Co> ',
        OPERATOR_CONTACT: 'help@example.org',
        PRIVACY_NOTE: 'Backups are kept for 30 days.',
    });
    const server = sharedServer(inMemory, { operator });

    it('tells the app, without a token', async () => {
        const { body } = await server.call('GET', '/about');
        expect(body).toEqual({ operatorName: 'Drums & <Co>', operatorContact: 'help@example.org' });
    });

    it('shows the settings on its privacy page, as text', async () => {
        const { status, headers, text } = await server.call('GET', '/privacy');
        expect([status, headers['content-type']]).toEqual([200, 'text/html; charset=utf-8']);
        expect(text).toContain('Drums &#38; &#60;Co&#62;');
        expect(text).toContain('<a href="mailto:help@example.org">help@example.org</a>');
        expect(text).toContain('Backups are kept for 30 days.');
    });
});

describe('a server whose operator is not named', () => {
    const server = sharedServer(inMemory, { operator: readSettings({ OPERATOR_NAME: ' ' }).operator });

    it('says so', async () => {
        expect((await server.call('GET', '/about')).body).toEqual({ operatorName: null, operatorContact: null });
        expect((await server.call('GET', '/privacy')).text).toContain('No contact has been given');
    });
});

it.each([
    ['https://example.org/help', 'https://example.org/help'],
    ['+44 (20) 7946-0000', 'tel:+442079460000'],
    ['The school office', undefined],
    ['javascript:alert(1)', undefined],
])('links the contact %s to %s', (contact, link) => expect(contactLink(contact)).toBe(link));

describe('TRUST_PROXY', () => {
    it.each(['1', '2', 'true', '*', 'proxy.example.org', 'loopback, 1'])('refuses %s with advice', (value) => {
        expect(() => readSettings({ TRUST_PROXY: value })).toThrow(/^TRUST_PROXY: Give the addresses.*loopback/);
    });

    it.each(['loopback', '10.0.0.0/8, ::1', '192.0.2.1,uniquelocal', '10.0.0.0/255.0.0.0'])('takes %s', (value) => {
        expect(readSettings({ TRUST_PROXY: value }).trustProxy).toBe(value);
    });
});
