const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Accents, variation selectors, the emoji joiner, skin tones, flag tags, half-width voicing. */
const ATTACHED = /^[\p{M}\u200d\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}ﾞﾟ]/u;
const FLAG_LETTER = /^[\u{1f1e6}-\u{1f1ff}]/u;
const LOW_SURROGATE = /[\udc00-\udfff]/;

export function isSpeakable(text: string): boolean {
  return LETTER_OR_DIGIT.test(text);
}

/** The last place, at or before `limit`, where a cut leaves whole characters on both sides. */
export function wholeCharacterEnd(text: string, limit: number): number {
  for (let end = limit; end > 0; end--) {
    if (!splitsCharacter(text, end)) return end;
  }
  // One letter under hundreds of accents has to be cut somewhere.
  return LOW_SURROGATE.test(text.charAt(limit)) ? limit - 1 : limit;
}

function splitsCharacter(text: string, at: number): boolean {
  if (LOW_SURROGATE.test(text.charAt(at)) || text[at - 1] === "\u200d") return true;
  return ATTACHED.test(text.slice(at, at + 2)) || splitsFlag(text, at);
}

/** A flag is a pair of letters, so in a row of flags only their count tells where one ends. */
function splitsFlag(text: string, at: number): boolean {
  let letters = 0;
  for (let i = at; i >= 0 && FLAG_LETTER.test(text.slice(i, i + 2)); i -= 2) letters++;
  return letters > 0 && letters % 2 === 0;
}
