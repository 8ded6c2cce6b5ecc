import { readRuby, withoutEditorsNotes, withoutLegend } from "@/src/text/aozora";
import { joinWrappedLines } from "@/src/text/hardWraps";
import { MAX_RAW_CHARS, tooLongError } from "@/src/text/limits";
import type { Paragraph } from "@/src/text/paragraph";

/** A line end, and any blank lines after it. */
const LINE_END = /(?:\r\n|[\n-\r\x85\u2028\u2029])(\s*[\n-\r\u2028\u2029])?/g;
/**
 * Control, zero-width and direction characters, but for the joiners of emoji. They come in three
 * sets because a scan for a few characters is several times faster than a scan for many.
 */
const INVISIBLE = [
  /[\0-\b\x0e-\x14]/g,
  /[\x15-\x1f\x7f\u2066-\u2069]/g,
  /[\xad\u200b\u200c\u200e\u200f\u202a-\u202e\u2060\ufeff]|\u200d(?![\u2190-\u2bff\ud83c-\ud83e])/g,
];

/** The paragraphs of pasted text or a text file, read only as far as they are pulled. */
export function* paragraphsOf(raw: string): Iterable<Paragraph> {
  if (raw.length > MAX_RAW_CHARS) throw tooLongError();
  const visible = INVISIBLE.reduce((text, kind) => text.replace(kind, ""), withoutLegend(raw));
  for (const text of joinWrappedLines(linesOf(visible))) {
    if (/《/.test(text)) yield* readRuby(text);
    else yield { text };
  }
}

function* linesOf(raw: string): Iterable<string> {
  for (let start = 0; start < raw.length;) {
    LINE_END.lastIndex = start;
    const lineEnd = LINE_END.exec(raw);
    const line = raw.slice(start, lineEnd?.index);
    start = lineEnd === null ? raw.length : LINE_END.lastIndex;
    yield withoutEditorsNotes(line).trim();
    if (lineEnd?.[1] !== undefined) yield "";
  }
  yield "";
}
