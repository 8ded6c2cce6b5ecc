import { isSpeakable } from "@/src/text/characters";
import { BULLETS } from "@/src/text/listMarkers";
import type { Reading } from "@/src/text/paragraph";

const BULLET = new RegExp(`^(?:[${BULLETS}ー]+|[-*+–>]\\s|#{1,6} )`);
/** A ruled line, or the stars of bold type. */
const RULE = /[-=_*~#]{3,}|\*\*/;
/** The usual sentence, which is plainly speakable and has no bullet. */
const STARTS_WITH_WORD = /^["“「…]{0,3}[A-Za-zぁ-んァ-ヶ一-鿿]/;

/** What the voice gets for the sentence at `start` of its paragraph; "" if it is passed over. */
export function spokenForm(text: string, start: number, readings: readonly Reading[]): string {
  const read = readings.length === 0 ? text : applyReadings(text, start, readings).trim();
  if (STARTS_WITH_WORD.test(read) && !RULE.test(read)) return read;
  const said = read.replace(BULLET, "").split(RULE).join(" ").trim();
  return isSpeakable(said) ? said : "";
}

function applyReadings(text: string, start: number, readings: readonly Reading[]): string {
  let said = "";
  let position = 0;
  for (const reading of readings) {
    if (reading.start >= start + text.length) break;
    // One that began in an earlier sentence was said there.
    if (reading.start >= start)
      said += text.slice(position, reading.start - start) + reading.spoken;
    position = reading.end - start;
  }
  return said + text.slice(position);
}
