import { readRuby, withoutEditorsNotes, withoutLegend } from "@/src/text/aozora";
import { joinWrappedLines } from "@/src/text/hardWraps";
import { MAX_RAW_CHARS, tooLongError } from "@/src/text/limits";
import type { Paragraph } from "@/src/text/paragraph";

/** A line end, and any blank lines after it. */
const LINE_END = /(?:\r\n|[\n-\r\x85\u2028\u2029])(\s*[\n-\r\u2028\u2029])?/g;
/** Control, zero-width and direction characters, soft hyphens, and joiners outside emoji. */
const INVISIBLE =
  /[\0-\b\x0e-\x1f\x7f-\x9f\xad\u200b\u200c\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\u200d(?![\u2190-\u2bff\ud83c-\ud83e])/g;
const WIDE_GAP = /[ \t\xa0]{2,}|[\t\xa0]/g;

/** The paragraphs of pasted text or a text file, read only as far as they are pulled. */
export function* paragraphsOf(raw: string): Iterable<Paragraph> {
  if (raw.length > MAX_RAW_CHARS) throw tooLongError();
  for (const text of joinWrappedLines(linesOf(withoutLegend(raw)))) yield* readRuby(text);
}

function* linesOf(raw: string): Iterable<string> {
  let start = 0;
  for (const { 0: lineEnd, 1: blankLines, index } of raw.matchAll(LINE_END)) {
    yield clean(raw.slice(start, index));
    if (blankLines !== undefined) yield "";
    start = index + lineEnd.length;
  }
  yield clean(raw.slice(start));
}

function clean(line: string): string {
  return withoutEditorsNotes(line).replace(INVISIBLE, "").replace(WIDE_GAP, " ").trim();
}
