/** A row that merges field by field. A stamp is the time of a change, on the server's clock. */
export interface Versioned {
    id: string;
    updatedAt: number;
    stamps?: Record<string, number>;
}

/** When a field last changed. A writer that sets `updatedAt` alone thereby stamps every field that it sends. */
export function stampOf({ stamps, updatedAt }: Versioned, field: string): number {
    return stamps && Math.max(...Object.values(stamps)) === updatedAt ? (stamps[field] ?? 0) : updatedAt;
}

/** The row with these stamps, left out where `updatedAt` says the same. */
export function withStamps<Row extends Versioned>(row: Row, stamps: Record<string, number>, updatedAt: number): Row {
    const { stamps: _replaced, ...plain } = row;
    const times = Object.values(stamps);
    if (times.every((time) => time === updatedAt)) return { ...plain, updatedAt } as Row;
    // A row that was brought back is later than all its fields. That time stands under `id`.
    return { ...plain, updatedAt, stamps: times.includes(updatedAt) ? stamps : { ...stamps, id: updatedAt } } as Row;
}

/** The stamp of each of `fields` that the row has. */
export function stampsOf(row: Versioned, fields: readonly string[]): Record<string, number> {
    const present = fields.filter((field) => row[field as keyof Versioned] !== undefined);
    return Object.fromEntries(present.map((field) => [field, stampOf(row, field)]));
}

/** For the plain JSON values that fields hold. */
export function sameValue(a: unknown, b: unknown): boolean {
    return a === b || JSON.stringify(a) === JSON.stringify(b);
}

/** The fields of `values` that differ from what a form showed. */
export function changedFields<Values extends object>(shown: Values, values: Partial<Values>): Partial<Values> {
    const changed = Object.entries(values).filter(
        ([field, value]) => value !== undefined && !sameValue(value, shown[field as keyof Values]),
    );
    return Object.fromEntries(changed) as Partial<Values>;
}
