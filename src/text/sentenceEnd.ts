import { CLOSERS, isKanaOrKanjiAt, isSpeakable, MARKS } from "@/src/text/characters";
import { endsEnglishSentence } from "@/src/text/englishStops";
import { ALL_ABBREVIATIONS } from "@/src/text/englishWords";
import { endsJapaneseSentence } from "@/src/text/japaneseStops";
import { hasJapanese } from "@/src/text/language";
import { firstItemStart, markerLength, nextItemStart } from "@/src/text/listMarkers";
import type { Stop } from "@/src/text/stop";

/** Stands for each character of a note mark, which stays with the sentence before it. */
export const NOTE = "†";

/** Not the dot of "3.5", "a.m" or "U.S", nor an ellipsis in Japanese, which is only a pause. */
const FIRST_MARK = `[${MARKS}…](?<![…、-ﾟ]…)(?!(?<=\\.)(?:[a-z\\d]|[A-Z]\\.))`;
/** An ellipsis belongs to the marks only if no words follow it: 。……そうか starts anew. */
const FURTHER_MARK = `[${MARKS}]| \\.(?!\\w)|…{1,6}(?![^${MARKS}${CLOSERS}\\s])`;
const BRACKETS: ReadonlyMap<string, string> = new Map(
  Object.entries({ "(": ")", "（": "）", "『": "』" }),
);
const MARK_OR_BRACKET = new RegExp(`${FIRST_MARK}|[(（『]`, "g");
const STOP = new RegExp(`(.(?:${FURTHER_MARK})*)([${CLOSERS}]*)(?: ?${NOTE}+[${CLOSERS}]*)*`, "y");
/** Most stops stand between two plain words, and need no closer look. */
const PLAIN_JAPANESE_STOP = /。(?:「|…+[ぁ-ヿ一-鿿])|！[一-鿿「]/y;
const PLAIN_ENGLISH_STOP = /(?<= ([a-z]{2,}))[.?] +["“]?[A-Z]/y;
/** Marks that open a bracket, as in "[...]", or that a comma or the real stop follows. */
const GOES_ON = /^[([（「『“]|[,;:、，.。]$/;
/** Emoji and the like at the end of a paragraph stay with its last sentence. */
const MAX_TRAILING_SYMBOLS = 16;

/** Where the sentence that `text` starts with ends; the length of `text` if it does not end. */
export function sentenceEnd(text: string): number {
  const marker = markerLength(text);
  if (marker > 0) {
    const nextItem = nextItemStart(text);
    return firstStop(nextItem > 0 ? text.slice(0, nextItem) : text, marker);
  }
  const end = firstStop(text, 0);
  // The stop may be that of "1.", which the next two characters tell.
  const firstItem = text.includes(": ") ? firstItemStart(text.slice(0, end + 2)) : 0;
  return firstItem > 0 ? firstItem : end;
}

function firstStop(item: string, from: number): number {
  let asideEnd = 0;
  MARK_OR_BRACKET.lastIndex = from;
  while (MARK_OR_BRACKET.test(item)) {
    const index = MARK_OR_BRACKET.lastIndex - 1;
    if (index === item.length - 1) break;
    if (index > asideEnd && isPlainStop(item, index)) return index + 1;
    const closingBracket = BRACKETS.get(item.charAt(index));
    if (closingBracket !== undefined) {
      // Nothing ends inside brackets that opened within the sentence.
      if (index > 0) asideEnd = Math.max(asideEnd, item.indexOf(closingBracket, index));
      continue;
    }
    const stop = stopAt(item, index);
    const end = item.length - stop.after.length;
    if (index > 0 && end > asideEnd && endsSentence(stop)) {
      // In "word. . . . Next" the first dot is the full stop, and the ellipsis opens what follows.
      const opensNext = stop.marks === ". . . ." && stop.closers === "" && item[index - 1] !== " ";
      return opensNext ? index + 1 : end;
    }
    MARK_OR_BRACKET.lastIndex = end;
  }
  return item.length;
}

function isPlainStop(text: string, index: number): boolean {
  const mark = text[index];
  if (mark === "。" && isKanaOrKanjiAt(text, index + 1)) return true;
  if (mark === "。" || mark === "！") {
    PLAIN_JAPANESE_STOP.lastIndex = index;
    return PLAIN_JAPANESE_STOP.test(text);
  }
  PLAIN_ENGLISH_STOP.lastIndex = index;
  const word = PLAIN_ENGLISH_STOP.exec(text)?.[1];
  return word !== undefined && !ALL_ABBREVIATIONS.has(word);
}

function stopAt(text: string, index: number): Stop {
  STOP.lastIndex = index;
  const match = STOP.exec(text);
  const before = text.slice(0, index);
  return {
    before,
    marks: match?.[1] ?? "",
    closers: match?.[2] ?? "",
    after: text.slice(STOP.lastIndex),
  };
}

function endsSentence(stop: Stop): boolean {
  const { before, marks, after } = stop;
  const around = before.slice(-1) + marks + after.charAt(0);
  if (GOES_ON.test(around)) return false;
  if (after.length <= MAX_TRAILING_SYMBOLS && !isSpeakable(after)) return false;
  if (!hasJapanese(around)) return endsEnglishSentence(stop);
  if (marks !== ".") return endsJapaneseSentence(stop);
  // Beside Japanese a Western full stop needs no space, but may still belong to "Mr." or "3."
  return !/\d/.test(before.slice(-1)) && endsEnglishSentence({ ...stop, after: ` ${after}` });
}
