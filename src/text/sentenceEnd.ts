import { isSpeakable } from "@/src/text/characters";
import { endsEnglishSentence } from "@/src/text/englishStops";
import { SENTENCE_OPENERS } from "@/src/text/englishWords";
import { endsJapaneseSentence } from "@/src/text/japaneseStops";
import { hasJapanese } from "@/src/text/language";
import { markerLength, nextItemStart } from "@/src/text/listMarkers";
import type { Stop } from "@/src/text/stop";

/** Stands for each character of a note mark, which stays with the sentence before it. */
export const NOTE = "†";

const MARKS = ".!?。｡．！？";
const CLOSERS = `"'”’»)\\]」｣』）］】〕〉》〟*_`;
/** An ellipsis after the marks is theirs only if no words follow it: 。……そうか starts anew. */
const STOP = new RegExp(
  `([${MARKS}…](?:[${MARKS}]| \\.(?!\\w)|…{1,6}(?![^${MARKS}${CLOSERS}\\s]))*)` +
    `([${CLOSERS}]*)(?: ?${NOTE}+[${CLOSERS}]*)*`,
  "g",
);
/** A footnote's number that lost its raised type: "…ended.4 The next…" */
const BARE_NOTE = /^( ?\d{1,2}) ([A-Z][a-z]+)/;
const ASIDES = ["()", "（）", "『』"];
const TRAILING_SYMBOLS = 16;

/** Where the sentence that `text` starts with ends; the length of `text` if it does not end. */
export function sentenceEnd(text: string): number {
  const nextItem = nextItemStart(text);
  const item = nextItem > 0 ? text.slice(0, nextItem) : text;
  STOP.lastIndex = markerLength(item);
  for (let match = STOP.exec(item); match !== null; match = STOP.exec(item)) {
    const end = STOP.lastIndex;
    if (end === item.length) break;
    const [, marks = "", closers = ""] = match;
    const stop = { before: item.slice(0, match.index), marks, closers, after: item.slice(end) };
    const note = bareNoteLength(stop);
    if (!endsSentence(note === 0 ? stop : { ...stop, after: stop.after.slice(note) })) continue;
    // In "word. . . . Next" the first dot is the full stop, and the ellipsis opens what follows.
    const opensNext = marks === ". . . ." && closers === "" && !stop.before.endsWith(" ");
    return opensNext ? match.index + 1 : end + note;
  }
  return item.length;
}

function endsSentence(stop: Stop): boolean {
  const { before, marks, after } = stop;
  const last = before.slice(-1);
  // Nothing to end, as in "…and so" or "[...]"; or the sentence plainly goes on.
  if (last === "" || /[([（「『“]/.test(last) || /^[,;:、，]/.test(after)) return false;
  if (after.length <= TRAILING_SYMBOLS && !isSpeakable(after)) return false;
  const isJapanese = hasJapanese(last + marks + after.charAt(0));
  const ends = isJapanese ? endsAmidJapanese(stop) : endsEnglishSentence(stop);
  return ends && !isInsideAside(stop);
}

/** A Western full stop beside Japanese may also belong to "Mr.", "3." or "資料.pdf". */
function endsAmidJapanese(stop: Stop): boolean {
  if (stop.marks !== ".") return endsJapaneseSentence(stop);
  if (/^[a-z\d]/.test(stop.after) || /\d/.test(stop.before.slice(-1))) return false;
  return endsEnglishSentence({ ...stop, after: ` ${stop.after}` });
}

function isInsideAside({ before, closers, after }: Stop): boolean {
  return ASIDES.some((pair) => {
    const opened = before.lastIndexOf(pair.charAt(0));
    if (opened <= 0) return false;
    const closer = pair.charAt(1);
    return !(before + closers).includes(closer, opened) && after.includes(closer);
  });
}

function bareNoteLength({ before, marks, after }: Stop): number {
  const [, number = "", word = ""] = BARE_NOTE.exec(after) ?? [];
  const isNote = marks === "." && SENTENCE_OPENERS.has(word) && /(?:[a-z]{4}|\))$/.test(before);
  return isNote ? number.length : 0;
}
