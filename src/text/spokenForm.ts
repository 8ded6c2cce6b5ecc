import { isSpeakable } from "@/src/text/characters";
import { BULLETS } from "@/src/text/listMarkers";
import type { Reading } from "@/src/text/paragraph";

const LEADING_DECORATION = new RegExp(`^(?:[${BULLETS}ー]+|[-*+–>] |#{1,6} )`);
const RULE = /[-=_*~#]{3,}|\*\*/g;

/** What the voice gets for a sentence; empty if it is passed over. */
export function spokenForm(text: string, readings: Reading[]): string {
  let said = "";
  let position = 0;
  for (const { start, end, spoken } of readings) {
    if (start >= text.length) break;
    // One that began in an earlier sentence was said there.
    if (start >= 0) said += text.slice(position, start) + spoken;
    position = end;
  }
  said = (said + text.slice(position)).replace(LEADING_DECORATION, "").replace(RULE, " ").trim();
  return isSpeakable(said) ? said : "";
}
