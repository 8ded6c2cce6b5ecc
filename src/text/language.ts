import type { Language } from "@/src/data/model";

/** Kana, kanji, Japanese punctuation, and full- and half-width forms. */
const JAPANESE = /[\u3001-\u30ff\u3400-\u9fff\uf900-\ufaff\uff01-\uff9f\ud840-\ud87f]/;
/** In Japanese punctuation or hiragana. */
const ENDS_AS_JAPANESE = /[、-ゟ！？）．]$/;
const SECOND_WORD = / [A-Za-z]/;
const ENDS_WITH_STOP = /[.!?]["'”’)]?$/;

export function hasJapanese(text: string): boolean {
  return JAPANESE.test(text);
}

/** Unknown when the text is too slight to tell. */
export function languageOf(text: string): Language | undefined {
  if (hasJapanese(text)) return onlyQuotesJapanese(text) ? "en" : "ja";
  return isEnglishPhrase(text) ? "en" : undefined;
}

/** A slight sentence is English next to English, and otherwise follows its neighbours. */
export function languageBetween(previous?: Language, next?: Language): Language {
  return next === "en" ? next : (previous ?? next ?? "en");
}

/** A Japanese voice can read Latin words, but not the reverse, so the doubt goes to Japanese. */
function onlyQuotesJapanese(text: string): boolean {
  if (!text.includes(" ") || ENDS_AS_JAPANESE.test(text)) return false;
  if (countUpTo(2, / [a-z]/g, text) < 2) return false;
  return text.length > 4 * (text.split(JAPANESE).length - 1);
}

/** More than a name or an "OK": a short sentence, or a longer run of words. */
function isEnglishPhrase(text: string): boolean {
  if (SECOND_WORD.test(text) && ENDS_WITH_STOP.test(text)) return true;
  return countUpTo(3, / [a-z]/g, text) === 3 || countUpTo(5, / [A-Za-z]/g, text) === 5;
}

function countUpTo(limit: number, pattern: RegExp, text: string): number {
  let count = 0;
  while (count < limit && pattern.test(text)) count++;
  return count;
}
