import type { Sentence } from "@/src/data/model";
import { UserError } from "@/src/data/userError";
import { withLanguages } from "@/src/text/language";
import { MAX_CHARS, tooLongError } from "@/src/text/limits";
import type { Paragraph } from "@/src/text/paragraph";
import { splitParagraph, type Piece } from "@/src/text/splitParagraph";
import { TICKS_PER_CHAR } from "@/src/text/timeline";

/**
 * Works only as far as it is pulled, so a caller that awaits between pulls keeps the thread free.
 * Throws a UserError once the text passes the limit, or at the end if there was none.
 */
export function* sentencesOf(paragraphs: Iterable<Paragraph>): Iterable<Sentence> {
  let last: Sentence | null = null;
  for (const [{ text, spoken, start, charStart }, language] of withLanguages(
    piecesOf(paragraphs),
  )) {
    let index = 0;
    let tickStart = 0;
    if (last !== null) {
      // The space after a sentence is part of its span, so that ticks cover every character.
      last.tickEnd = last.tickStart + (charStart - last.charStart) * TICKS_PER_CHAR[last.language];
      index = last.index + 1;
      tickStart = last.tickEnd;
      yield last;
    }
    const tickEnd = tickStart + text.length * TICKS_PER_CHAR[language];
    const startsParagraph = start === 0;
    last = { index, text, spoken, language, startsParagraph, charStart, tickStart, tickEnd };
  }
  if (last === null) throw new UserError("There is no text to read.");
  yield last;
}

function* piecesOf(paragraphs: Iterable<Paragraph>): Iterable<Piece & { charStart: number }> {
  let offset = 0;
  for (const paragraph of paragraphs) {
    if (offset + paragraph.text.length > MAX_CHARS) throw tooLongError();
    for (const { text, spoken, start } of splitParagraph(paragraph)) {
      yield { text, spoken, start, charStart: offset + start };
    }
    offset += paragraph.text.length + 1;
  }
}
