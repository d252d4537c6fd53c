import { contactLink } from '@/src/domain/contract/about';

export interface Operator {
    name?: string;
    contact?: string;
    /** In the operator's own words: where the server is, and how long backups are kept. */
    note?: string;
}

// The colours are those of LOOK.md.
const STYLE = `
    :root { color-scheme: light dark; --page: #f8f9fa; --card: #fff; --line: #e0e0e0; --text: #121212; --green: #2e7a4d }
    @media (prefers-color-scheme: dark) {
        :root { --page: #121212; --card: #1e1e1e; --line: #404040; --text: #e1e1e1; --green: #51a06f }
    }
    body { margin: 0; background: var(--page); color: var(--text); font: 1rem/1.5 system-ui, sans-serif }
    main { max-width: 40rem; margin: auto; padding: 16px 16px 48px; overflow-wrap: anywhere }
    h1 { font-size: 1.5rem; line-height: 1.25 }
    h2 { margin: 24px 0 8px; color: var(--green); font-size: 0.875rem; letter-spacing: 0.05em; text-transform: uppercase }
    section > div { padding: 0 16px; background: var(--card); border: 1px solid var(--line); border-radius: 16px }
    ul { padding-left: 20px }
    li { margin: 8px 0 }
    a { color: var(--green) }`;

const KEPT = `
    <ul>
        <li>Your username, first name, birth year, time zone and settings.</li>
        <li>Your practice: entries, notes, pieces, trainer runs, milestones, challenges and Drum Points.</li>
        <li>The groups that you are in, and what you add to them.</li>
        <li>Your password and recovery code, scrambled so that nobody can read them back.</li>
    </ul>
    <p>It is kept on your devices and on this server, only to run your log, until you delete it. The server sees your
    network address, and remembers it for up to an hour to slow down people who guess passwords.</p>`;

const SEEN = `
    <ul>
        <li><b>Your notes, pieces and entries:</b> no other user, and never a teacher.</li>
        <li><b>Your groups</b> see your first name, your streak, your minutes in the last seven days, and your cheers,
        awards and posts. A teacher also sees how you are doing on a challenge that they gave you.</li>
        <li><b>Boards</b> show your first name with your Drum Points or practice days, only if you switch them on.</li>
        <li><b>Whoever runs this server</b> can read everything that it keeps, notes included.</li>
    </ul>`;

const CHOICES = `
    <ul>
        <li><b>Take a copy</b> at any time in Settings, under Your data.</li>
        <li><b>Delete your account</b> in Settings, or <a href="/app/delete-account">on the web</a>. The server removes
        all of it, and your other devices erase their copy when they next connect. A backup of the server holds it until
        that backup is deleted.</li>
        <li><b>Parents and carers</b> can ask whoever runs this server to delete a child's account, or to get back into
        it, also without the password or the recovery code.</li>
    </ul>`;

const escape = (text: string): string => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

const section = (title: string, html: string): string => `<section><h2>${title}</h2><div>${html}</div></section>`;

function contactLine(contact: string | undefined): string {
    if (!contact) return 'No contact has been given. Ask the teacher or school that gave you the app.';
    const link = contactLink(contact);
    const shown = link ? `<a href="${escape(link)}">${escape(contact)}</a>` : escape(contact);
    return `To ask about your data, get help when you are locked out, or report a group: ${shown}`;
}

export function privacyPage({ name, contact, note }: Operator): string {
    const lines = [name && `This server is run by <b>${escape(name)}</b>.`, contactLine(contact), note && escape(note)];
    return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Privacy · Drum Practice Log</title>
<style>${STYLE}</style>
<main>
<h1>Your privacy in Drum Practice Log</h1>
<p>There are no ads and no tracking. The app asks for no e-mail address, and talks only to this server.</p>
${section('Who runs this server', lines.flatMap((line) => (line ? `<p>${line}</p>` : [])).join(''))}
${section('What is kept', KEPT)}
${section('Who can see it', SEEN)}
${section('Your choices', CHOICES)}
</main>
</html>`;
}
