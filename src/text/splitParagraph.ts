import { wholeCharacterEnd } from "@/src/text/characters";
import { MAX_SENTENCE_CHARS } from "@/src/text/limits";
import type { Paragraph, Reading } from "@/src/text/paragraph";
import { Readings } from "@/src/text/readings";
import { NOTE, sentenceEnd } from "@/src/text/sentenceEnd";
import { spokenForm } from "@/src/text/spokenForm";

/** Every rule sees only this much at a time, which keeps any input linear and each step short. */
const VIEW_CHARS = MAX_SENTENCE_CHARS + 80;

/** The last comma, but not that of "1,000", with the quotes and notes that follow it. */
const UP_TO_LAST_COMMA = new RegExp(`^.+(?:[、，､]|,(?!\\d|$))["'”’」』）)${NOTE}]*`, "s");
const UP_TO_LAST_SPACE = /^.+(?=\s)/s;

/** A sentence before it has a language and a place on the timeline. */
export interface Piece {
  text: string;
  spoken: string;
  /** In its paragraph. */
  start: number;
}

export function* splitParagraph(paragraph: Paragraph): Iterable<Piece> {
  const allReadings = new Readings(paragraph);
  let start = 0;
  while (start < paragraph.text.length) {
    const view = paragraph.text.slice(start, start + VIEW_CHARS);
    const spaces = view.length - view.trimStart().length;
    if (spaces > 0) {
      start += spaces;
      continue;
    }
    const readings = allReadings.within(start, start + view.length);
    const text = view.slice(0, pieceEnd(view, readings)).trimEnd();
    yield { text, spoken: spokenForm(text, readings), start };
    start += text.length;
  }
}

function pieceEnd(view: string, readings: Reading[]): number {
  const masked = readings.reduce(maskNote, view);
  const natural = sentenceEnd(masked);
  const end = natural <= MAX_SENTENCE_CHARS ? natural : forcedEnd(masked);
  const cut = readings.find((reading) => reading.start < end && end < reading.end);
  if (cut === undefined) return end;
  if (cut.end <= MAX_SENTENCE_CHARS) return cut.end;
  return cut.start > 0 ? cut.start : end;
}

function forcedEnd(view: string): number {
  const clause = UP_TO_LAST_COMMA.exec(view.slice(0, MAX_SENTENCE_CHARS));
  const words = clause ?? UP_TO_LAST_SPACE.exec(view.slice(0, MAX_SENTENCE_CHARS + 1));
  return wholeCharacterEnd(view, words?.[0].length ?? MAX_SENTENCE_CHARS);
}

/** Note marks come in many forms; the splitting rules know one. */
function maskNote(view: string, { start, end, spoken }: Reading): string {
  if (spoken !== "" || start < 0) return view;
  return view.slice(0, start) + NOTE.repeat(Math.min(end, view.length) - start) + view.slice(end);
}
