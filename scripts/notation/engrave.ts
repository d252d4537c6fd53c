import VexFlow, {
    Barline,
    Beam,
    Formatter,
    GraceNote,
    GraceNoteGroup,
    Stave,
    StaveNote,
    Stem,
    Tuplet,
    Voice,
} from 'vexflow/core';

import { MUSIC_FONT, Page } from './page';
import type { Exercise } from '../../src/domain/catalogue';
import type { Bar, Note } from '../../src/domain/catalogue/pattern';

VexFlow.setFonts(MUSIC_FONT);

const { Glyphs } = VexFlow;

// Lengths are in VexFlow's units, in which a staff space is 10.
const NARROWEST = 340;
const HEADING_WIDTH = 100;
const NOTE_WIDTH = 21;
const GRACE_WIDTH = 13;
const FLAM_NUDGE = 8;
const DRAG_NUDGE = 3;
/** Keeps the last note of a dense bar clear of the repeat sign. */
const BAR_MARGINS = 27;
const STEM_LENGTH = 40;
const ACCENT_ROW = 14;
const TUPLET_ROW = 16;
const STEM_ROW = 49;
const STICKING_ROW = 40;
const SYMBOL_SIZE = 40;

const MIDDLE_LINE = { keys: ['b/4'], stemDirection: Stem.UP };

const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);
const graceRoom = ({ strokes }: Note) => GRACE_WIDTH * (strokes[0]?.grace.length ?? 0);
const gracesOf = (note: StaveNote) => note.getModifiers() as GraceNoteGroup[];

function toStaveNote(note: Note): StaveNote {
    const [stroke] = note.strokes;
    const staveNote = new StaveNote({ ...MIDDLE_LINE, duration: `${note.value}${stroke ? '' : 'r'}` });
    staveNote.setStemLength(STEM_LENGTH);
    if (stroke?.grace) {
        const flam = stroke.grace.length === 1;
        const graces = [...stroke.grace].map(
            () => new GraceNote({ ...MIDDLE_LINE, duration: flam ? '8' : '16', slash: flam }),
        );
        staveNote.addModifier(new GraceNoteGroup(graces, true).beamNotes());
    }
    return staveNote;
}

const centreOf = (note: StaveNote) => (note.getNoteHeadBeginX() + note.getNoteHeadEndX()) / 2;

/** Marks are set in fixed rows, as in a drum book; VexFlow would move each with its note. */
function drawMarks(page: Page, note: Note, drawn: StaveNote, line: number): void {
    const [stroke] = note.strokes;
    if (!stroke) return;
    const baseline = line + 30;
    const diddle = note.strokes.length > 1;
    page.centreText(stroke.hand.repeat(note.strokes.length), centreOf(drawn), baseline, diddle ? 16 : 18);
    if (stroke.accent) page.centreText(Glyphs.articAccentAbove, centreOf(drawn), line - STEM_ROW + 2, SYMBOL_SIZE);
    if (diddle || stroke.buzz) {
        page.centreText(diddle ? Glyphs.tremolo1 : Glyphs.buzzRoll, drawn.getStemX(), line - 17, 0.85 * SYMBOL_SIZE);
    }
    const graces = gracesOf(drawn).flatMap((group) => group.getGraceNotes());
    // Small capitals, because a lower-case l reads as a 1.
    for (const grace of graces) {
        page.centreText(stroke.grace[0].toUpperCase(), centreOf(grace as StaveNote), baseline, 12);
    }
}

/** VexFlow squeezes grace notes against the note before, where their letters read as part of the wrong stroke. */
function space(notes: Note[], drawn: StaveNote[], stave: Stave): void {
    const weights = drawn.map((note) => note.getTicks().value() ** 0.4);
    const room = stave.getNoteEndX() - stave.getNoteStartX() - BAR_MARGINS - sum(notes.map(graceRoom));
    let x = 0;
    notes.forEach((note, index) => {
        x += graceRoom(note);
        drawn[index].getTickContext().setX(x);
        x += (room * weights[index]) / sum(weights);
        for (const group of gracesOf(drawn[index])) {
            const nudge = group.getGraceNotes().length === 1 ? FLAM_NUDGE : DRAG_NUDGE;
            group.setSpacingFromNextModifier(group.getSpacingFromNextModifier() + nudge);
        }
    });
}

function drawBar(page: Page, bar: Bar, stave: Stave, tupletY: number): void {
    const groups = bar.map((notes) => {
        const drawn = notes.map(toStaveNote);
        const triplets = drawn.filter((_, index) => notes[index].triplet);
        // The tuplet only scales the note lengths. Its number is drawn below, in a row of its own.
        if (triplets.length > 0) new Tuplet(triplets, { notesOccupied: (triplets.length * 2) / 3 });
        const beamed = drawn.filter((note) => !note.isRest());
        return { notes, drawn, triplets, beam: beamed.length > 1 ? new Beam(beamed) : undefined };
    });
    const staveNotes = groups.flatMap(({ drawn }) => drawn);
    const voice = new Voice().setMode(Voice.Mode.SOFT).addTickables(staveNotes);
    new Formatter().joinVoices([voice]).formatToStave([voice], stave);
    space(bar.flat(), staveNotes, stave);
    stave.setContext(page).draw();
    voice.draw(page, stave);

    for (const { notes, drawn, triplets, beam } of groups) {
        beam?.setContext(page).draw();
        notes.forEach((note, index) => drawMarks(page, note, drawn[index], stave.getYForLine(2)));
        if (triplets.length === 0) continue;
        const middle = (triplets[0].getStemX() + triplets[triplets.length - 1].getStemX()) / 2;
        page.centreText(triplets.length === 6 ? Glyphs.tuplet6 : Glyphs.tuplet3, middle, tupletY, SYMBOL_SIZE);
    }
}

function widthOf(bar: Bar): number {
    return (
        HEADING_WIDTH +
        sum(bar.flat().map((note) => NOTE_WIDTH * (note.strokes.length > 1 ? 1.4 : 1) + graceRoom(note)))
    );
}

/** One bar to a line, on a one-line staff, black on nothing. */
export function engrave({ bars, timeSignature }: Exercise): string {
    const notes = bars.flat(2);
    const accented = notes.some(({ strokes }) => strokes[0]?.accent);
    const above = STEM_ROW + (accented ? ACCENT_ROW : notes.some(({ triplet }) => triplet) ? TUPLET_ROW : 0);
    const lineHeight = above + STICKING_ROW;
    const width = Math.max(NARROWEST, ...bars.map(widthOf));
    const page = new Page();

    bars.forEach((bar, index) => {
        const line = index * lineHeight + above;
        const stave = new Stave(0, line - 20, width - 2, { spaceAboveStaffLn: 0, leftBar: false });
        stave.setConfigForLines([0, 1, 2, 3, 4].map((position) => ({ visible: position === 2 })));
        stave.addClef('percussion');
        if (index === 0) stave.addTimeSignature(timeSignature);
        if (index === bars.length - 1) stave.setEndBarType(Barline.type.REPEAT_END);
        drawBar(page, bar, stave, line - STEM_ROW + 3);
    });
    return page.toSvg(width, bars.length * lineHeight);
}
