import { unitsIn } from './durations';
import { wordSet, wordsOf } from './words';

export type Role = 'date' | 'duration' | 'note' | 'exercises' | 'source';

/** How surely a header names a role. A column with the best fit takes it. */
export const FIT = { none: 0, weak: 1, good: 2, exact: 3 } as const;

// English, German, French, Spanish, Italian, Portuguese and Dutch, without accents
const NAMES: Record<Role, { sure: Set<string>; likely?: Set<string>; weak?: Set<string> }> = {
    date: {
        sure: wordSet('date dates datum fecha data datetime startdate startdatum'),
        weak: wordSet('day when start started begin timestamp created tag beginn jour debut dia inicio giorno dag'),
    },
    duration: {
        sure: wordSet('duration length dauer ubungsdauer ubungszeit duree duracion durata duracao duur'),
        weak: wordSet('time total practised practiced zeit temps tiempo tijd'),
    },
    note: {
        sure: wordSet('note notes notiz notizen nota notas notitie notities'),
        likely: wordSet(`comment comments remark remarks memo bemerkung bemerkungen kommentar anmerkung anmerkungen
            commentaire commentaires remarque remarques comentario comentarios observaciones commento commenti
            observacoes opmerking opmerkingen`),
        weak: wordSet(`description details what worked journal beschreibung descripcion descrizione descricao
            omschrijving`),
    },
    exercises: {
        sure: wordSet(`exercise exercises rudiment rudiments ubung ubungen exercice exercices ejercicio ejercicios
            esercizio esercizi exercicio exercicios oefening oefeningen`),
    },
    source: { sure: wordSet('source') },
};

const ENDS = wordSet('end ended ende enddatum fin finish finished stop');
const OTHER_THINGS = wordSet(
    'updated modified due goal target planned ziel break pause rest per signature cumulative average',
);
const SPENT = wordSet('practice practised practiced spent elapsed total played');
const TOTALS = wordSet(
    'total totals subtotal sum average summe gesamt insgesamt totale totaux somme suma soma totaal som',
);
const MAX_HEADER_LENGTH = 80;
const MOMENTS = wordSet('start started begin beginn from von bis debut inicio');

/** “Start” and “End time” hold times of day, which look like durations. */
export function namesMoment(header: string): boolean {
    return fitOf(header, 'date') >= FIT.good || wordsOf(header).some((word) => MOMENTS.has(word) || ENDS.has(word));
}

export function fitOf(header: string, role: Role): number {
    if (header.length > MAX_HEADER_LENGTH) return FIT.none;
    const words = wordsOf(header);
    if (words.some((word) => ENDS.has(word) || OTHER_THINGS.has(word))) return FIT.none;

    const { sure, likely, weak } = NAMES[role];
    if (role === 'duration' && fitOf(header, 'note') >= FIT.good) return FIT.none;
    if (words.some((word) => sure.has(word))) return words.length === 1 || role === 'duration' ? FIT.exact : FIT.good;
    if (words.some((word) => likely?.has(word))) return FIT.good;
    if (role === 'duration') {
        if (namesMoment(header)) return FIT.none;
        if (unitsIn(header).length > 0) return FIT.exact;
        if (words.includes('time') && words.some((word) => SPENT.has(word))) return FIT.good;
    }
    return words.some((word) => weak?.has(word)) ? FIT.weak : FIT.none;
}

export function isHeader(cells: string[]): boolean {
    const date = cells.findIndex((cell) => fitOf(cell, 'date'));
    return date >= 0 && cells.some((cell, index) => index !== date && fitOf(cell, 'duration'));
}

export function isTotalLabel(cell: string): boolean {
    return cell.length <= MAX_HEADER_LENGTH && wordsOf(cell).some((word) => TOTALS.has(word));
}
