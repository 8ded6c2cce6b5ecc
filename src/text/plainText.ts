import { readRuby, withoutEditorsNotes, withoutLegend } from "@/src/text/aozora";
import { withoutInvisibles } from "@/src/text/characters";
import { joinWrappedLines } from "@/src/text/hardWraps";
import { MAX_RAW_CHARS, tooLongError } from "@/src/text/limits";
import type { Paragraph } from "@/src/text/paragraph";

/** A line end, and any blank lines after it. */
const LINE_END = /(?:\r\n|[\n-\r\x85\u2028\u2029])(\s*[\n-\r\u2028\u2029])?/g;
/** What marks a line of an e-mail as quoted; but ">5" is a comparison. */
const QUOTE_MARKS = /^(?:> ?)+(?!(?<=>)[\d=])/;

/** The paragraphs of pasted text or a text file, read only as far as they are pulled. */
export function* paragraphsOf(raw: string): Iterable<Paragraph> {
  if (raw.length > MAX_RAW_CHARS) throw tooLongError();
  const visible = withoutInvisibles(withoutLegend(raw));
  const mayHaveRuby = visible.includes("《");
  for (const text of joinWrappedLines(linesOf(visible))) {
    if (mayHaveRuby) yield* readRuby(text);
    else yield { text };
  }
}

function* linesOf(raw: string): Iterable<string> {
  const hasNotes = raw.includes("［＃");
  let lastQuote = "";
  for (let start = 0; start < raw.length;) {
    LINE_END.lastIndex = start;
    const lineEnd = LINE_END.exec(raw);
    const line = raw.slice(start, lineEnd?.index);
    start = lineEnd === null ? raw.length : LINE_END.lastIndex;
    const quote = line[0] === ">" ? (QUOTE_MARKS.exec(line)?.[0] ?? "") : "";
    if (quote !== lastQuote) yield "";
    lastQuote = quote;
    const words = quote === "" ? line : line.slice(quote.length);
    yield (hasNotes ? withoutEditorsNotes(words) : words).trim();
    if (lineEnd?.[1] !== undefined) yield "";
  }
  yield "";
}
