import type { Paragraph, Reading } from "@/src/text/paragraph";

const CITATION =
  "[[［](?:[1-9１-９][\\d０-９]{0,2}(?:[,–-] ?\\d{1,3}){0,9}|[a-z]|(?:note |nb |注釈? ?)\\d{1,3}|citation needed|要出典)[\\]］]";
/** "[12]", "[1]–[4]", "[7], [9]"; but not the "[t]" of "[t]he". */
const CITATIONS = `${CITATION}(?:(?:, ?|[–-])?${CITATION}){0,30}(?![a-z])`;
/** After punctuation only, since "m²" is no note. */
const RAISED_NOTE = '[¹²³⁰⁴-⁹](?<=[.,;!?"”。、].)[¹²³⁰⁴-⁹]{0,2}';
/** It never ends in the punctuation of its sentence, but may end as "/wiki/Tide_(band)" does. */
const ADDRESS = "(?:https?://|www\\.)[!#-;=?-Z_a-z~]*[\\w/=#](?:\\)(?<=\\(\\w{1,40}\\)))?";
/** 〓 stands for a character that the text could not encode. */
const SAID_OTHERWISE = new RegExp(`(${ADDRESS})|${CITATIONS}|${RAISED_NOTE}|〓`, "g");
const HOST = /^(?:https?:\/\/)?(?:[^/@]*@)?(?:www\.)?([\w.-]*)/;

/** A paragraph's own readings and those of its citation marks and addresses, found on demand. */
export class Readings {
  private readonly source: Iterator<Reading, void>;
  private readonly ahead: Reading[] = [];

  constructor(paragraph: Paragraph) {
    this.source = merge(paragraph.readings ?? [], findReadings(paragraph.text));
  }

  /** Those that overlap a stretch, counted from its start. `start` must never move back. */
  within(start: number, end: number): Reading[] {
    const { ahead } = this;
    while ((ahead.at(-1)?.start ?? -1) < end) {
      const next = this.source.next();
      if (next.done) break;
      ahead.push(next.value);
    }
    while (ahead[0] !== undefined && ahead[0].end <= start) ahead.shift();
    return ahead
      .filter((reading) => reading.start < end)
      .map((reading) => ({
        start: reading.start - start,
        end: reading.end - start,
        spoken: reading.spoken,
      }));
  }
}

function* findReadings(text: string): Iterable<Reading> {
  for (const { 0: found, 1: address, index } of text.matchAll(SAID_OTHERWISE)) {
    const end = index + found.length;
    if (address !== undefined) yield { start: index, end, spoken: HOST.exec(address)?.[1] ?? "" };
    else yield { start: text[index - 1] === " " ? index - 1 : index, end, spoken: "" };
  }
}

/** In order; where two overlap, the paragraph's own one wins. */
function* merge(own: Reading[], found: Iterable<Reading>): Iterator<Reading, void> {
  let next = 0;
  let covered = 0;
  for (const reading of found) {
    for (
      let first = own[next];
      first !== undefined && first.start < reading.end;
      first = own[++next]
    ) {
      yield first;
      covered = first.end;
    }
    if (reading.start >= covered) yield reading;
  }
  yield* own.slice(next);
}
