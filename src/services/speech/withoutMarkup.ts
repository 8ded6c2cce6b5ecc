/**
 * Engines obey what they take for commands amid text: SSML tags on Android and in browsers, and
 * `[[…]]` in Apple's voices and eSpeak. None takes these look-alikes for one.
 */
export function withoutMarkup(text: string): string {
  return text.replace(/<(?=[\p{L}/?!])/gu, "＜").replace(/\[(?=\[)/g, "[ ");
}
