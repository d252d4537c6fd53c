import { visitAll, type Work } from './work';

/** Version 1 has no pieces, parts, pins, breaks, own milestones or weekly goals. */
export const EXPORT_VERSION = 2;

/** “Export everything” as JSON, with each member of a list on a line of its own. */
export function* writeBackup(content: Record<string, unknown>): Work<string> {
    const members = Object.entries({ formatVersion: EXPORT_VERSION, ...content }).filter(
        ([, value]) => value !== undefined,
    );
    const total = members.reduce((sum, [, value]) => sum + (Array.isArray(value) ? value.length : 0), 1);
    const texts: string[] = [];
    let done = 0;
    for (const [name, value] of members) {
        const lines: string[] = [];
        if (Array.isArray(value)) {
            const share = [done / total, (done += value.length) / total] as const;
            yield* visitAll(value, share, (each) => lines.push(`    ${JSON.stringify(each)}`));
        }
        texts.push(`  "${name}": ${lines.length > 0 ? `[\n${lines.join(',\n')}\n  ]` : JSON.stringify(value)}`);
    }
    return `{\n${texts.join(',\n')}\n}\n`;
}
