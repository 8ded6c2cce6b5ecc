import { DANGLING_WORDS } from "@/src/text/englishWords";
import { hasJapanese } from "@/src/text/language";
import { BULLETS, markerLength } from "@/src/text/listMarkers";
import type { Paragraph } from "@/src/text/paragraph";

import type { Line } from "./lines";
import { isSameSize, measureType, type Typography } from "./typography";
import { runOn, vocabularyOf } from "./wraps";

/** A paragraph as it grows. */
interface Block {
  lines: Line[];
  first: Line;
  last: Line;
  /** How far its last line stops short of its column's edge, in letter heights. */
  room: number;
}

/** In letter heights. A narrower line is a label or a cell, however it lines up. */
const MIN_COLUMN_WIDTH = 9;
/** How many lines to each side show where a column ends. */
const REACH = 8;
/** How many footnotes, captions or cells may come between the halves of a sentence. */
const MAX_INTERRUPTIONS = 40;

const ENDS_SENTENCE = /[.!?。．！？][\p{Pe}\p{Pf}"']*(?:\[[\d, –-]+\])?$|[」』]$/u;
const PROSE = /[、。，．]|[.,;] |\.$| [a-z]+ [a-z]/;
const STARTS_LOWERCASE = /^[“‘"'(]?[a-zà-ÿ]/;
const NUMBERED_IN_JAPANESE = /^(?:[①-⑳※]|[(（][\d０-９]{1,2}[)）]|第[\d０-９一-龠]{1,4}[章節条]\s)/;

function widthOf({ start, end, size }: Line): number {
  return (end - start) / size;
}

function overlap(a: Line, b: Line): boolean {
  return a.vertical === b.vertical && a.start < b.end && b.start < a.end;
}

function roomAfter(line: Line, near: Line[]): number {
  const ends = near
    .filter((other) => other.page === line.page && overlap(other, line) && isSameSize(other, line))
    .map(({ end }) => (end - line.end) / line.size);
  const flush = ends.filter((room) => Math.abs(room) < 0.2).length;
  const isJustified = flush >= Math.max(3, ends.length / 4);
  return isJustified ? 0 : Math.max(0, ...ends);
}

/** Whether the next line's first word would not have fitted. */
function isFull({ last, room }: Block, next: Line): boolean {
  if (widthOf(last) < MIN_COLUMN_WIDTH) return false;
  const letters = hasJapanese(next.text.charAt(0)) ? 0 : `${next.text} `.indexOf(" ");
  return room < 2.5 + (1.2 * letters * widthOf(next)) / next.text.length;
}

function isListItem({ text }: Line): boolean {
  return (
    markerLength(text) > 0 || NUMBERED_IN_JAPANESE.test(text) || /^\[\d+\] ?\p{Lu}/u.test(text)
  );
}

function endsSentence({ text }: Line): boolean {
  return ENDS_SENTENCE.test(text.slice(-20));
}

/** It stops where no heading or item would. */
function dangles({ text }: Line): boolean {
  const lastWord = text.slice(text.lastIndexOf(" ") + 1);
  return /\p{L}[-‐]$|[,、，]$/u.test(text.slice(-2)) || DANGLING_WORDS.has(lastWord);
}

function continues(block: Block, next: Line, type: Typography): boolean {
  const { first, last, room } = block;
  if (next.vertical !== last.vertical || !isSameSize(next, last)) return false;
  if (BULLETS.includes(next.text.charAt(0))) return false;

  const step = (next.depth - last.depth) / last.size;
  const isLowercase = STARTS_LOWERCASE.test(next.text);
  // A wide gap in a justified line looks like the edge of a cell.
  if (next.page === last.page && Math.abs(step) < 0.5) return isLowercase && !isListItem(next);
  const isNewColumn = next.page !== last.page || step < 0;
  const spacing = isNewColumn ? 1 : step / type.leadingOf(last);
  const isBelow = !isNewColumn && spacing < 1.25 && overlap(last, next);
  const full = isFull(block, next);

  if (isListItem(next)) {
    // "…as in figure / 3. Then" only looks like an item.
    return full && isBelow && !isListItem(first) && /[\p{Ll}\p{Lo},、]$/u.test(last.text);
  }
  if (endsSentence(last)) {
    return full && isBelow && (isLowercase || next.start < last.start + last.size / 2);
  }
  if (spacing > 2.5) return full && isLowercase;
  if (dangles(last) && (isLowercase || widthOf(last) >= MIN_COLUMN_WIDTH)) return true;
  if (isLowercase && widthOf(last) > Math.max(MIN_COLUMN_WIDTH, 1.5 * room)) return true;
  // A heading is broken where it looks best.
  if (last.size > 1.25 * type.bodySize) return isBelow && (full || step < 1.35);
  // The longest line of a poem, an address or a list is full by chance.
  const isProse =
    PROSE.test(`${last.text} ${next.text}`) || block.lines.length > 1 || isListItem(first);
  return full && isProse && (isBelow || isNewColumn || (room < 1 && spacing < 1.5));
}

/** The unfinished sentence that `next` takes up after footnotes or a figure, if there is one. */
function interruptedBlock(blocks: Block[], next: Line, type: Typography): Block | undefined {
  if (!isSameSize(next, { size: type.bodySize })) return undefined;
  const isLowercase = STARTS_LOWERCASE.test(next.text);
  for (const block of blocks.slice(-MAX_INTERRUPTIONS).reverse()) {
    const { last } = block;
    if (last.size < next.size && !isSameSize(last, next)) continue;
    const isCutOff = block.lines.length > 1 && isFull(block, next) && !endsSentence(last);
    if (isCutOff && continues(block, next, type)) return block;
    // Only a small letter shows that a sentence goes on past type of its own size.
    if (!isLowercase) return undefined;
  }
  return undefined;
}

/** Joins wrapped lines, also from column to column and from page to page. */
export function paragraphsOfLines(lines: Line[]): Paragraph[] {
  const type = measureType(lines);
  const blocks: Block[] = [];
  let current: Block | undefined;
  lines.forEach((line, i) => {
    const room = roomAfter(line, lines.slice(Math.max(0, i - REACH), i + REACH + 1));
    if (!current || !continues(current, line, type)) current = interruptedBlock(blocks, line, type);
    if (current) {
      current.lines.push(line);
      current.last = line;
      current.room = room;
    } else {
      current = { lines: [line], first: line, last: line, room };
      blocks.push(current);
    }
  });

  const vocabulary = vocabularyOf(lines);
  return blocks.map((block) => ({
    text: block.lines
      .map(({ text }, i) => {
        const next = block.lines[i + 1];
        return next ? runOn(text, next.text, vocabulary) : text;
      })
      .join(""),
  }));
}
