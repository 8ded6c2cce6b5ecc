import { tidyLine } from "@/src/services/intake/pdf/characters";
import { inReadingOrder } from "@/src/services/intake/pdf/gutters";
import { widthOf, type Line, type Piece } from "@/src/services/intake/pdf/line";
import type { Run } from "@/src/services/intake/pdf/runs";
import { hasJapanese } from "@/src/text/language";

/** Gaps, in letter heights. */
const WORD_GAP = 0.1;
const FULL_WIDTH_GAP = 0.9;
const CELL_GAP = 2.5;
/** A label of no more letter heights than this belongs to what follows its tab. */
const LABEL_WIDTH = 2.5;

const SYMBOL_BULLET = /^[!§¨Øüo]$/;
const NOTE_MARK = /^(\d{1,3}(?:[,–-] ?\d{1,3})*)\)?$/;
/** What a raised number follows when it is a power: "10", "m", "km", but not "1998". */
const BASE_OF_POWER = /(?:^|[^\p{L}\d.,])(?:\d{1,3}|\d*[a-zA-Z]|[cmk]m)$/u;

function pieceOf({ text, size, vertical, left, right, top, bottom }: Run): Piece {
  const [start, end] = vertical ? [top, bottom] : [left, right];
  const depth = vertical ? -(left + right) / 2 : (top + bottom) / 2;
  return { text, size, vertical, start, end, depth };
}

function isOnSameLine(piece: Piece, first: Piece, last: Piece): boolean {
  const size = Math.max(piece.size, last.size);
  if (piece.vertical !== last.vertical || Math.abs(piece.depth - last.depth) > 0.7 * size)
    return false;
  const gap = (piece.start - last.end) / size;
  const isLabel = last.end - first.start < LABEL_WIDTH * size;
  return gap > -1.5 && gap < (isLabel ? 2 * CELL_GAP : CELL_GAP);
}

/** Some programs draw a line's note marks after the line. */
function isStrayNoteMark(piece: Piece, first: Piece, last: Piece): boolean {
  const isWithin = piece.start < last.end && Math.abs(piece.depth - first.depth) < first.size / 2;
  return isWithin && piece.size < 0.9 * first.size && NOTE_MARK.test(piece.text);
}

/** A symbol font's bullet arrives as the letter or sign that shares its code. */
function isBullet({ text, end, size }: Piece, next: Piece | undefined): boolean {
  return next !== undefined && SYMBOL_BULLET.test(text) && next.start - end > 0.6 * size;
}

function spaceBetween(before: Piece, piece: Piece): string {
  const gap = (piece.start - before.end) / piece.size;
  const ends = before.text.slice(-1) + piece.text.charAt(0);
  // Punctuation is often set in half a square, with a gap for the other half.
  if (gap > FULL_WIDTH_GAP && hasJapanese(ends) && !/\p{P}/u.test(ends)) return "\u3000";
  return gap > WORD_GAP ? " " : "";
}

/** A raised number would fuse with its word. In brackets it is a citation, which is not spoken. */
function raised(text: string, before: string): string {
  const number = NOTE_MARK.exec(text)?.[1];
  if (number === undefined) return text;
  return BASE_OF_POWER.test(before.slice(-6)) ? `^${text}` : `[${number}]`;
}

/** Words in the larger type set a line's size, since code is set smaller; a bullet or an initial doesn't. */
function mainOf(a: Piece, b: Piece): Piece {
  const areWords = widthOf(a) > 1.5 && widthOf(b) > 1.5;
  return (areWords ? b.size > a.size : b.end - b.start > a.end - a.start) ? b : a;
}

function lineOf(pieces: Piece[], page: number): Line {
  const main = pieces.reduce(mainOf);
  let text = "";
  let { start, end } = main;
  pieces.forEach((piece, i) => {
    const before = pieces[i - 1];
    const isRaised = piece.size < 0.9 * main.size && piece.depth < main.depth - 0.1 * main.size;
    const shown = isRaised ? raised(piece.text, before?.text ?? "") : piece.text;
    if (before) text += spaceBetween(before, piece) + shown;
    else text = isBullet(piece, pieces[1]) ? "•" : shown;
    start = Math.min(start, piece.start);
    end = Math.max(end, piece.end);
  });
  const { size, vertical, depth } = main;
  return { text: tidyLine(text), page, size, vertical, start, end, depth };
}

export function linesOf(runs: Run[], page: number): Line[] {
  const groups: [Piece, ...Piece[]][] = [];
  for (const piece of inReadingOrder(runs.map(pieceOf))) {
    const group = groups.at(-1);
    const last = group?.at(-1) ?? piece;
    if (group && isOnSameLine(piece, group[0], last)) group.push(piece);
    else if (!group || !isStrayNoteMark(piece, group[0], last)) groups.push([piece]);
  }
  return groups.map((pieces) => lineOf(pieces, page)).filter(({ text }) => text !== "");
}
