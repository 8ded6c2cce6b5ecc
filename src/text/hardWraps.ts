import { isSpeakable } from "@/src/text/characters";
import { DANGLING_WORDS, LEADING_ABBREVIATIONS } from "@/src/text/englishWords";
import { hasJapanese, languageOf } from "@/src/text/language";
import { LONG_PARAGRAPH_CHARS } from "@/src/text/limits";
import { markerLength } from "@/src/text/listMarkers";

/** The widths at which prose is wrapped. */
const MIN_WIDTH = 35;
const MAX_WIDTH = 140;
/** Wrapping by hand, or in a proportional font, leaves a ragged edge. */
const FULL_SHARE = 0.8;
const LINES_AHEAD = 6;

const ENDS_MID_SENTENCE = /[a-z,;]$/;
const STARTS_MID_SENTENCE = /^(?:[a-z]+[ ,;]|[a-z]{5})/;
const STARTS_LOWERCASE = /^["'“‘(]?[a-zà-ÿ]+(?![A-Za-z])/;
const ENDS_IN_HYPHEN = /[^ ][-—]$/;
const ENDS_SENTENCE = /[.!?…]["'”’)\]]*$/;

/** Joins the lines that were broken only to fit a width. "" is a blank line, and must come last. */
export function* joinWrappedLines(lines: Iterable<string>): Iterable<string> {
  const ahead: string[] = [];
  let paragraph = "";
  let firstLine = "";
  for (const newLine of lines) {
    if (newLine !== "") ahead.push(newLine);
    while (ahead.length > (newLine === "" ? 0 : LINES_AHEAD)) {
      const line = ahead.shift() ?? "";
      if (paragraph === "") firstLine = line;
      paragraph += line;
      if (!isLongEnough(paragraph, line) && wrapsOn(line, ahead, firstLine)) {
        if (!ENDS_IN_HYPHEN.test(line)) paragraph += " ";
      } else {
        yield paragraph;
        paragraph = "";
      }
    }
  }
}

function isLongEnough(paragraph: string, lastLine: string): boolean {
  if (paragraph.length <= LONG_PARAGRAPH_CHARS) return false;
  return endsSentence(lastLine) || paragraph.length > 2 * LONG_PARAGRAPH_CHARS;
}

function wrapsOn(line: string, following: string[], firstLine: string): boolean {
  const next = following[0];
  if (next === undefined || line[0] === "#" || isJapanese(line) || isJapanese(next)) return false;
  const isWide = line.length >= MIN_WIDTH;
  if (isWide && ENDS_MID_SENTENCE.test(line) && STARTS_MID_SENTENCE.test(next)) return true;
  if (!isSpeakable(line) || !isSpeakable(next)) return false;
  const lastWord = line.slice(line.lastIndexOf(" ") + 1);
  if (lastWord.endsWith(".") && LEADING_ABBREVIATIONS.has(lastWord.slice(0, -1))) return true;
  if (markerLength(next) > 0) {
    // "…on page / 12. Then" and "…by / J. Reed" only look like items.
    const isCutShort = isWide && /^[a-z]+$/.test(lastWord) && markerLength(firstLine) === 0;
    return isCutShort && /^(?:[2-9]|\d\d+|[B-Z])\. /.test(next);
  }
  if (DANGLING_WORDS.has(lastWord) && line !== lastWord) return true;
  if (STARTS_LOWERCASE.test(next) && !endsSentence(line)) {
    return isWide || (!line.endsWith(":") && runsOnToAStop(following));
  }
  if (!isWide || !isFull(line, next, following)) return false;
  if (line !== firstLine) return true;
  if (isTitle(line)) return false;
  const isAmidWraps = following.some((later) => STARTS_LOWERCASE.test(later));
  return isAmidWraps || (!endsSentence(line) && /[.!?]/.test(next));
}

/** Its line breaks always end a sentence. */
function isJapanese(line: string): boolean {
  return hasJapanese(line) && languageOf(line) === "ja";
}

function endsSentence(line: string): boolean {
  return ENDS_SENTENCE.test(line.slice(-4));
}

/** Short lower-case lines are a list, unless they lead to the end of a sentence. */
function runsOnToAStop(following: string[]): boolean {
  const last = following.find(
    (line) => !STARTS_LOWERCASE.test(line) || /[.!?](?: |$)|["”]$/.test(line),
  );
  return last !== undefined && STARTS_LOWERCASE.test(last);
}

/** Whether the next word would have made the line about as long as its neighbours. */
function isFull(line: string, next: string, following: string[]): boolean {
  const width = Math.max(line.length, ...following.map((later) => later.length));
  const nextWordLength = `${next.slice(0, MAX_WIDTH)} `.indexOf(" ");
  return width <= MAX_WIDTH && line.length + 1 + nextWordLength >= FULL_SHARE * width;
}

/** Every longer word has a capital. */
function isTitle(line: string): boolean {
  return !/(?:^| )[a-z]{5}|[,;.]/.test(line) && (line.match(/ [a-z]/g) ?? []).length <= 3;
}
