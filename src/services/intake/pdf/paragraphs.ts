import { inColumn, isFull, type ColumnLine } from "@/src/services/intake/pdf/columns";
import {
  isSameSize,
  MIN_COLUMN_WIDTH,
  overlap,
  widthOf,
  type Line,
} from "@/src/services/intake/pdf/line";
import { LineJoiner } from "@/src/services/intake/pdf/lineJoiner";
import { measureType, type Typography } from "@/src/services/intake/pdf/typography";
import { endsWithStop, startsLowercase } from "@/src/text/characters";
import { endsInDanglingWord } from "@/src/text/englishWords";
import { hasJapanese } from "@/src/text/language";
import { BULLETS, markerLength } from "@/src/text/listMarkers";
import type { Paragraph } from "@/src/text/paragraph";

/** A paragraph as it grows. */
interface Block {
  lines: Line[];
  first: Line;
  last: ColumnLine;
}

/** How many footnotes, labels or cells may come between the halves of a sentence. */
const MAX_INTERRUPTIONS = 100;
const LINES_BETWEEN_PAUSES = 200;

const ENDS_IN_NOTE_OR_QUOTE = /[.!?。．！？]["”’)]?\[[\d, –-]+\]$|[」』]$/;
const PROSE = /[、。，．]|[.,;] |\.$| [a-z]+ [a-z]/;
const NUMBERED =
  /^(?:[①-⑳※]|[(（][\d０-９]{1,2}[)）]|第[\d０-９一-龠]{1,4}[章節条]\s|\[\d+\] ?\p{Lu})/u;
const CONTENTS_ENTRY = /… ?\d{1,4}$/;
const CAPTION =
  /^(?:(?:Figure|Fig\.|Table) \d[\d.]*(?:[:.] | [A-Z])|[図表] ?[\d０-９][\d０-９.-]*[\s:：])/;

function isListItem({ text }: Line): boolean {
  return markerLength(text) > 0 || NUMBERED.test(text);
}

function endsSentence({ text }: Line): boolean {
  return endsWithStop(text) || ENDS_IN_NOTE_OR_QUOTE.test(text.slice(-20));
}

/** It stops where no heading or item would. */
function dangles({ text }: Line): boolean {
  return /\p{L}[-\u00ad]$|[,、，]$/u.test(text.slice(-2)) || endsInDanglingWord(text);
}

/** The longest line of a poem, an address or a list is full only by chance. */
function isProse({ lines, first, last }: Block, next: Line): boolean {
  return lines.length > 1 || isListItem(first) || PROSE.test(`${last.text} ${next.text}`);
}

/** Whether `next`, which lies below the block in its column, is its next line. */
function continuesBelow(block: Block, next: Line, type: Typography): boolean {
  const { first, last } = block;
  const step = (next.depth - last.depth) / last.size;
  const spacing = step / type.leadingOf(last);
  const isClose = spacing < 1.25 && overlap(last, next);
  const isLowercase = startsLowercase(next.text);
  const full = isFull(last, next);

  if (isListItem(next)) {
    // "…as in figure / 3. Then" only looks like an item.
    return full && isClose && !isListItem(first) && /[\p{Ll}\p{Lo},、]$/u.test(last.text);
  }
  if (endsSentence(last)) {
    return full && isClose && (isLowercase || next.start < last.start + last.size / 2);
  }
  if (spacing > 2.5) return false;
  if (dangles(last) && (isLowercase || widthOf(last) >= MIN_COLUMN_WIDTH)) return true;
  if (isLowercase && widthOf(last) > Math.max(MIN_COLUMN_WIDTH, 1.5 * last.room)) return true;
  // A heading is broken where it looks best.
  if (last.size > 1.25 * type.bodySize) return isClose && (full || step < 1.35);
  // Ruby or a formula pushes a line down a little.
  return full && isProse(block, next) && (isClose || (last.room < 1 && spacing < 1.5));
}

/** Footnotes can be only a point smaller than the text. */
function isSameType(a: Line, b: Line): boolean {
  return hasJapanese(a.text + b.text) ? isSameSize(a, b) : Math.abs(a.size - b.size) < 0.3;
}

/** Whether `next`, in another column or past a figure, takes up a sentence that was cut off. */
function resumes(block: Block, next: Line): boolean {
  const { last } = block;
  if (endsSentence(last) || isListItem(next) || next.page > last.page + 2) return false;
  if (!isSameType(last, next)) return false;
  const isText = widthOf(next) >= MIN_COLUMN_WIDTH || /[.!?:。．！？」]/.test(next.text);
  if (startsLowercase(next.text) && isText && dangles(last)) return true;
  return isText && isFull(last, next) && isProse(block, next);
}

function continues(block: Block, next: Line, type: Typography): boolean {
  const { last } = block;
  if (next.vertical !== last.vertical || !isSameSize(next, last)) return false;
  if (BULLETS.includes(next.text.charAt(0)) || CONTENTS_ENTRY.test(last.text.slice(-8)))
    return false;
  const step = next.page === last.page ? (next.depth - last.depth) / last.size : -Infinity;
  if (step >= 0.5 && continuesBelow(block, next, type)) return true;
  // A wide gap in a justified line looks like the edge of a cell.
  if (Math.abs(step) < 0.5) return startsLowercase(next.text) && !isListItem(next);
  const mayResume = step < 0 ? !CAPTION.test(next.text) : startsLowercase(next.text);
  return mayResume && resumes(block, next);
}

/** A footnote, a caption, a label or a cell. */
function isAside({ first, last }: Block, text: Line): boolean {
  const isSmaller = first.size < text.size && !isSameType(first, text);
  const isLabel = first === last && widthOf(last) + last.room < MIN_COLUMN_WIDTH;
  return isSmaller || isLabel || first.vertical !== text.vertical || CAPTION.test(first.text);
}

/** The block that `next` belongs to. Its unfinished sentence may lie before some asides. */
function blockFor(next: Line, blocks: Block[], type: Typography): Block | undefined {
  if (!isSameSize(next, { size: type.bodySize })) return undefined;
  // A small letter shows that a sentence goes on, whatever came between.
  const isSure = startsLowercase(next.text) && !hasJapanese(next.text) && PROSE.test(next.text);
  for (const block of blocks.slice(-MAX_INTERRUPTIONS).reverse()) {
    if (isAside(block, next)) continue;
    const isText = block.lines.length > 1 || widthOf(block.last) > 2 * MIN_COLUMN_WIDTH;
    if (isText && !endsSentence(block.last) && continues(block, next, type)) return block;
    if (!isSure || (block.lines.length > 2 && endsSentence(block.last))) return undefined;
  }
  return undefined;
}

/** Joins wrapped lines, also from column to column and from page to page. */
export async function paragraphsOfLines(
  lines: Line[],
  pause: () => Promise<void>,
): Promise<Paragraph[]> {
  const type = measureType(lines);
  const blocks: Block[] = [];
  let current: Block | undefined;
  for (const [index, unmeasured] of lines.entries()) {
    if (index % LINES_BETWEEN_PAUSES === 0) await pause();
    const line = inColumn(unmeasured, index, lines);
    if (!current || !continues(current, line, type)) current = blockFor(line, blocks, type);
    if (!current) {
      current = { lines: [], first: line, last: line };
      blocks.push(current);
    }
    current.lines.push(line);
    current.last = line;
  }
  const joiner = new LineJoiner(lines.map(({ text }) => text));
  await pause();
  return blocks.map((block) => ({ text: joiner.join(block.lines.map(({ text }) => text)) }));
}
