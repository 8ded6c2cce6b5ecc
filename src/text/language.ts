import type { Language } from "@/src/data/model";

/** Kana, kanji, Japanese punctuation, and full- and half-width forms. */
const JAPANESE = /[\u3001-\u30ff\u3400-\u9fff\uf900-\ufaff\uff01-\uff9f\ud840-\ud87f]/;

/** Sentences that wait for a neighbour to tell their language are held back no further than this. */
const MAX_UNDECIDED = 50;

export function hasJapanese(text: string): boolean {
  return JAPANESE.test(text);
}

/** Null when the text is too slight to tell. */
export function languageOf(text: string): Language | null {
  if (hasJapanese(text)) return onlyQuotesJapanese(text) ? "en" : "ja";
  return isEnglishPhrase(text) ? "en" : null;
}

/** Slight sentences are English next to English, and otherwise follow their neighbours. */
export function* withLanguages<T extends { spoken: string }>(
  sentences: Iterable<T>,
): Iterable<[T, Language]> {
  let previous: Language | null = null;
  const undecided: T[] = [];
  function* release(next: Language | null): Iterable<[T, Language]> {
    const language = next === "en" ? next : (previous ?? next ?? "en");
    for (const sentence of undecided.splice(0)) yield [sentence, language];
  }
  for (const sentence of sentences) {
    const language = languageOf(sentence.spoken);
    if (language === null) {
      if (undecided.push(sentence) === MAX_UNDECIDED) yield* release(null);
      continue;
    }
    if (undecided.length > 0) yield* release(language);
    yield [sentence, language];
    previous = language;
  }
  yield* release(null);
}

/** A Japanese voice can read Latin words, but not the reverse, so the doubt goes to Japanese. */
function onlyQuotesJapanese(text: string): boolean {
  if (hasJapanese(text.slice(-1))) return false;
  const japanese = text.split(JAPANESE).length - 1;
  return text.length > 4 * japanese && countUpTo(2, / [a-z]/g, text) === 2;
}

/** More than a name or an "OK": a short sentence, or a longer run of words. */
function isEnglishPhrase(text: string): boolean {
  const lowercaseWords = countUpTo(3, / [a-z]/g, text);
  if (lowercaseWords === 3) return true;
  if (lowercaseWords > 0 && /[.!?]["'”’)]?$/.test(text)) return true;
  return countUpTo(5, / [A-Za-z]/g, text) === 5;
}

function countUpTo(limit: number, pattern: RegExp, text: string): number {
  let count = 0;
  while (count < limit && pattern.test(text)) count++;
  return count;
}
