import type { Sentence } from "@/src/data/model";
import { UserError } from "@/src/data/userError";
import { MAX_CHARS } from "@/src/text/limits";
import type { Paragraph } from "@/src/text/paragraph";
import { TICKS_PER_CHAR } from "@/src/text/timeline";

export function* sentencesOf(paragraphs: Iterable<Paragraph>): Iterable<Sentence> {
  let index = 0;
  let offset = 0;
  let tick = 0;
  for (const paragraph of paragraphs) {
    if (offset + paragraph.text.length > MAX_CHARS) {
      throw new UserError("This text is too long. The limit is 500,000 characters.");
    }
    for (const match of paragraph.text.matchAll(/\S.{0,298}?(?:[。！？]|[.!?](?=\s)|$)|.{300}/g)) {
      const text = match[0];
      const language = /[ぁ-ヿ一-鿿]/.test(text) ? "ja" : "en";
      const tickStart = tick;
      tick += text.length * TICKS_PER_CHAR[language];
      yield {
        index: index++,
        text,
        spoken: text,
        language,
        startsParagraph: match.index === 0,
        charStart: offset + match.index,
        tickStart,
        tickEnd: tick,
      };
    }
    offset += paragraph.text.length + 1;
  }
  if (index === 0) throw new UserError("There is no text to read.");
}
