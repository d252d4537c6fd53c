import { unitOf, unitsIn } from '../cells/durations';
import { wordSet, wordsOf } from '../words';

/** How surely a header names a thing. */
export const FIT = { none: 0, weak: 1, good: 2, exact: 3 } as const;

// English, German, French, Spanish, Italian, Portuguese and Dutch, without accents
const LISTS = `exercises rudiments pieces songs tunes topics ubungen stucke lieder exercices morceaux ejercicios
    canciones esercizi brani exercicios musicas oefeningen nummers`;

const NAMES = {
    date: {
        sure: 'date dates datum fecha data datetime startdate startdatum',
        weak: 'day when start started begin from timestamp created tag beginn jour debut dia inicio giorno dag',
    },
    duration: {
        sure: 'duration length dauer ubungsdauer ubungszeit duree duracion durata duracao duur',
        weak: 'time total practised practiced zeit temps tiempo tijd gesamt summe totale totaal',
    },
    note: {
        sure: 'note notes notiz notizen nota notas notitie notities',
        likely: `comment comments remark remarks memo bemerkung bemerkungen kommentar anmerkung anmerkungen commentaire
            commentaires remarque remarques comentario comentarios observaciones commento commenti observacoes opmerking
            opmerkingen`,
        weak: 'description details journal beschreibung descripcion descrizione descricao omschrijving',
    },
    piece: {
        sure: `${LISTS} exercise rudiment piece song tune repertoire ubung stuck lied exercice morceau chanson ejercicio
            cancion pieza esercizio brano exercicio musica oefening`,
        weak: `what worked played practised practiced title topic item material groove activity task project was titel
            thema titre titulo titolo`,
    },
    tempo: { sure: 'bpm ppm', likely: 'tempo speed' },
    folder: { sure: 'folder ordner dossier carpeta cartella' },
    activity: {
        sure: 'activity instrument habit aktivitat tatigkeit activite actividad attivita atividade activiteit',
        likely: 'project projekt projet proyecto progetto projeto',
        weak: 'task',
    },
    source: { sure: 'source' },
    id: { sure: 'id uuid guid index nr no' },
    score: {
        sure: `mood focus rating score stars energy effort difficulty feel feeling quality satisfaction motivation
            concentration stimmung bewertung humeur`,
    },
    period: { sure: 'week weekday month year woche wochentag monat jahr semaine mois annee semana mes ano' },
} satisfies Record<string, Partial<Record<'sure' | 'likely' | 'weak', string>>>;

export type Meaning = keyof typeof NAMES;

const WORDS = Object.fromEntries(
    Object.entries<Partial<Record<string, string>>>(NAMES).map(([meaning, { sure = '', likely = '', weak = '' }]) => [
        meaning,
        { sure: wordSet(sure), likely: wordSet(likely), weak: wordSet(weak) },
    ]),
);

const PLURALS = wordSet(LISTS);
const STARTS = wordSet('start started begin beginn from von debut inicio inizio startzeit startdate startdatum van');
const ENDS = wordSet(
    'end ended ending ende enddatum endzeit fin fine fim einde eind finish finished stop stopped until bis',
);
const OTHER_THINGS = wordSet(
    'updated modified due goal target planned ziel break pause rest per signature average next',
);
const SPENT = wordSet('practice practised practiced spent elapsed total played');
const TOTALS = wordSet(
    'total totals subtotal sum average summe gesamt insgesamt totale totaux somme suma soma totaal som',
);
const SUMMED = wordSet('day daily week weekly month monthly grand for the time minutes mins hours');
const COUNTS = wordSet('cumulative running far remaining left balance ytd');
const HIGHEST = wordSet('max maximum top best highest end final reached to');
const DRUMMING = wordSet(`drum drums drumming drumkit kit percussion snare pad practice practise practicing practising
    session schlagzeug uben batterie bateria batteria drummen`);
const ASKS_HOW_LONG = /^how (long|much time|many (minutes|hours))\b/i;
const MAX_HEADER_LENGTH = 80;
const MAX_LABEL_LENGTH = 24;

function hasWord(header: string, words: Set<string>): boolean {
    return header.length <= MAX_HEADER_LENGTH && wordsOf(header).some((word) => words.has(word));
}

export const namesStart = (header: string): boolean => hasWord(header, STARTS);
export const namesEnd = (header: string): boolean => hasWord(header, ENDS) || /^to$/i.test(header);
export const namesList = (header: string): boolean => hasWord(header, PLURALS);
export const namesOtherThing = (header: string): boolean => hasWord(header, OTHER_THINGS);
export const namesHighest = (header: string): boolean => hasWord(header, HIGHEST);
export const namesCount = (header: string): boolean => hasWord(header, COUNTS);
export const mentionsTotal = (cell: string): boolean => hasWord(cell, TOTALS);
export const mentionsDrumming = (cell: string): boolean => hasWord(cell, DRUMMING);

/** “Practice” or “Drums” says nothing of what was played. */
export function isGeneric(cell: string): boolean {
    return mentionsDrumming(cell) && wordsOf(cell).every((word) => DRUMMING.has(word) && !/snare|pad|kit/.test(word));
}

/** “Drums” or “Drum practice”, as one activity among others. */
export function namesDrums(cell: string): boolean {
    return /drum|percussion|schlagzeug|batt?eri/i.test(cell) && isGeneric(cell);
}

/** “Weekly total” is, and “Total Eclipse of the Heart” is not. */
export function isTotalLabel(cell: string): boolean {
    return mentionsTotal(cell) && wordsOf(cell).filter((word) => !/\d/.test(word)).length <= 3;
}

/** “Daily total” is, and “Total Eclipse” is not. “Soma” alone is a song, and “Average” how a practice went. */
export function saysOnlyTotal(cell: string): boolean {
    if (cell.length > MAX_LABEL_LENGTH || /^(soma?|average)$/i.test(cell)) return false;
    return mentionsTotal(cell) && wordsOf(cell).every((word) => TOTALS.has(word) || SUMMED.has(word));
}

/** “Start” and “End time” hold times of day, which look like durations. */
export function namesMoment(header: string): boolean {
    return fitOf(header, 'date') >= FIT.good || namesStart(header) || namesEnd(header);
}

export function fitOf(header: string, meaning: Meaning): number {
    if (header.length > MAX_HEADER_LENGTH || namesOtherThing(header)) return FIT.none;
    if (meaning !== 'tempo' && namesEnd(header)) return FIT.none;
    if (meaning === 'duration' && (fitOf(header, 'note') >= FIT.good || fitOf(header, 'tempo'))) return FIT.none;

    const words = wordsOf(header);
    const { sure, likely, weak } = WORDS[meaning];
    if (words.some((word) => sure.has(word)))
        return words.length === 1 || meaning === 'duration' ? FIT.exact : FIT.good;
    if (words.some((word) => likely.has(word))) return FIT.good;
    if (meaning === 'duration') {
        if (namesMoment(header)) return FIT.none;
        if (unitsIn(header).length > 0) return FIT.exact;
        if (ASKS_HOW_LONG.test(header)) return FIT.good;
        if (words.includes('time') && words.some((word) => SPENT.has(word))) return FIT.good;
    }
    return words.some((word) => weak.has(word)) ? FIT.weak : FIT.none;
}

/** Those whose names fit best, if any fits at all. */
export function bestNamed<Named extends { name: string }>(columns: Named[], meaning: Meaning): Named[] {
    const best = Math.max(FIT.weak, ...columns.map(({ name }) => fitOf(name, meaning)));
    return columns.filter(({ name }) => fitOf(name, meaning) === best);
}

export function isHeader(cells: string[]): boolean {
    const date = cells.findIndex((cell) => fitOf(cell, 'date'));
    return date >= 0 && cells.some((cell, index) => index !== date && (fitOf(cell, 'duration') || namesEnd(cell)));
}

/** “Hands (min)” and “Hands minutes” give “Hands”. A header that names only a duration gives nothing. */
export function topicIn(header: string): string {
    if (ASKS_HOW_LONG.test(header)) return '';
    const isUnit = (text: string): boolean => wordsOf(text).every((word) => unitOf(word));
    const topic = header.replace(/\s*[([]([^()[\]]*)[)\]]$|(?:^|[\s_]+)([a-z]+)\.?$/i, (all, bracketed, last) =>
        isUnit(bracketed ?? last) ? '' : all,
    );
    const { sure, weak } = WORDS.duration;
    const words = wordsOf(topic);
    return words.length > 0 && words.every((word) => sure.has(word) || weak.has(word) || SPENT.has(word)) ? '' : topic;
}
