import { hasJapanese } from "@/src/text/language";

import type { Line } from "./lines";

const WORD = /[a-zà-ÿ]+(?:-[a-zà-ÿ]+)*/g;
const LAST_WORD = /[a-zà-ÿ]+(?:-[a-zà-ÿ]+)*$/i;
const FIRST_WORD = /^[a-zà-ÿ]+(?:-[a-zà-ÿ]+)*/i;
const HYPHEN = /[-‐\u00ad]$/;
const COMPOUND_START =
  /^(?:self|well|ill|non|half|cross|high|low|long|short|full|all|(?:twen|thir|for|fif|six|seven|eigh|nine)ty)$/;
const SUFFIX = /^(?:e[dnr]|e?s|est|ing|ish|l?y|ness|less|ances?|lights?)$/;
const OPEN_ADDRESS = /(?:https?:|www\.)\S*[-/=_:]$/;
const TAIL = 80;

/** The words that a document has whole: not those at the ends of lines, which may be halves. */
export function vocabularyOf(lines: Line[]): Set<string> {
  const words = new Set<string>();
  for (const { text } of lines) {
    for (const word of text.toLowerCase().match(WORD)?.slice(1, -1) ?? []) words.add(word);
  }
  return words;
}

/** Whether the hyphen between two lines' words was the writer's, and not the typesetter's. */
function isOwnHyphen(before: string, after: string, vocabulary: Set<string>): boolean {
  const [head, tail] = [before.toLowerCase(), after.toLowerCase()];
  if (vocabulary.has(head + tail)) return false;
  if (head === "" || tail === "" || vocabulary.has(`${head}-${tail}`)) return true;
  if (head.length === 1 || (head + tail).includes("-")) return true;
  // "anti-American" and "PDF-based", but not "INTRO-DUCTION".
  if (/^[A-Z]/.test(after) !== /[A-Z]$/.test(before)) return true;
  if (SUFFIX.test(tail)) return false;
  const isWord = (word: string): boolean => word.length > 3 && vocabulary.has(word);
  return COMPOUND_START.test(head) || (isWord(head) && isWord(tail));
}

/** A line as it stands before the next of its paragraph: with a space, or without its hyphen. */
export function runOn(line: string, next: string, vocabulary: Set<string>): string {
  const tail = line.slice(-TAIL);
  if (hasJapanese(tail.slice(-1) + next.charAt(0)) || OPEN_ADDRESS.test(tail)) return line;
  const before = LAST_WORD.exec(tail.replace(HYPHEN, ""))?.[0] ?? "";
  const after = FIRST_WORD.exec(next)?.[0] ?? "";
  if (/\S[-‐\u00ad]$/.test(tail)) {
    // "pre- and post-war"
    if (/^(?:and|or) \S+-/.test(next)) return `${line} `;
    return isOwnHyphen(before, after, vocabulary) ? line : line.slice(0, -1);
  }
  // pdf.js leaves out a soft hyphen, which leaves two halves that are no words.
  const [head, rest] = [before.toLowerCase(), after.toLowerCase()];
  const isSplit =
    head !== "" && rest !== "" && vocabulary.has(head + rest) && !vocabulary.has(rest);
  return isSplit || /\S[—–]$/.test(tail) ? line : `${line} `;
}
