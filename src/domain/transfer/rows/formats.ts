import { type Choice, choicesOf, type Interview } from '../interview';
import { visitAll, type Work } from '../work';

/** A distinct cell, and the first row that has it. */
export type Example = { value: string; row: number };

/**
 * One format holds for a whole file. The file decides where just one format reads every readable cell, or where
 * those that do all agree. Otherwise the user is asked.
 */
export function* decideFormat<Format extends Choice['label']['code']>(
    topic: 'dateOrder' | 'clockFormat',
    formats: readonly Format[],
    examples: Example[],
    read: (cell: string) => Partial<Record<Format, string | number>>,
    interview: Interview,
): Work<Format> {
    // Cells that the formats read in the same pattern are the same evidence, so one of each pattern is enough.
    const patterns = new Map<string, { example: Example; as: ReturnType<typeof read> }>();
    yield* visitAll(examples, [0, 1], (example) => {
        const as = read(example.value);
        const pattern = formats.map((format) => as[format] && formats.find((other) => as[other] === as[format])).join();
        if (formats.some((format) => as[format]) && !patterns.has(pattern)) patterns.set(pattern, { example, as });
    });
    const readable = [...patterns.values()];
    const differs = (among: readonly Format[]) => (cell: (typeof readable)[number]) =>
        among.some((format) => cell.as[format] !== cell.as[among[0]]);

    const fitting = formats.filter((format) => readable.every(({ as }) => as[format]));
    const telling = readable.filter(differs(formats));
    const open = fitting.length > 0 ? fitting : formats.filter((format) => telling.some(({ as }) => as[format]));
    const unclear = readable.find(differs(open));
    return unclear ? interview.one(topic, unclear.example, choicesOf(open)) : open[0];
}
