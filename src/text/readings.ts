import { SENTENCE_OPENERS } from "@/src/text/englishWords";
import type { Paragraph, Reading } from "@/src/text/paragraph";

const CITATION =
  "[[［](?:[1-9１-９][\\d０-９]{0,2}(?:[,–-] ?\\d{1,3}){0,9}|[a-z]|(?:note |nb |注釈? ?)\\d{1,3}|citation needed|要出典)[\\]］]";
/** "[12]", "[1]–[4]", "[7], [9]"; but not the "[t]" of "[t]he". */
const CITATIONS = `${CITATION}(?:(?:, ?|[–-])?${CITATION}){0,30}(?![a-z])`;
/** After punctuation only, since "m²" is no note. */
const RAISED_NOTE = '[¹²³⁰⁴-⁹](?<=[.,;!?"”。、].)[¹²³⁰⁴-⁹]{0,2}';
const OPENERS = [...SENTENCE_OPENERS].join("|");
/** A footnote's number that lost its raised type: "…ended.4 The next…" */
const BARE_NOTE = `\\.( ?\\d\\d?)(?<=[a-z]{4}\\. ?\\d+|\\)\\. ?\\d+)(?= (?:${OPENERS}) )`;
/** It never ends in the punctuation of its sentence, but may end as "/wiki/Tide_(band)" does. */
const ADDRESS = "(?:https?://|www\\.)[!#-;=?-Z_a-z~]*[\\w/=#](?:\\)(?<=\\(\\w{1,40}\\)))?";
/** 〓 stands for a character that the text could not encode. */
const SAID_OTHERWISE = new RegExp(`(${ADDRESS})|${CITATIONS}|${RAISED_NOTE}|${BARE_NOTE}|〓`, "g");
const HOST = /^(?:https?:\/\/)?(?:[^/@]*@)?(?:www\.)?([\w.-]*)/;

/** A paragraph's own readings and those of its note marks and addresses, found on demand. */
export class Readings {
  private readonly text: string;
  private readonly own: Reading[];
  private ownTaken = 0;
  private found: Reading | null;
  private readonly taken: Reading[] = [];

  constructor({ text, readings = [] }: Paragraph) {
    this.text = text;
    this.own = readings;
    this.found = findReading(text, 0);
  }

  /** Those that overlap a stretch of the paragraph. `start` must never move back. */
  within(start: number, end: number): readonly Reading[] {
    const { taken } = this;
    while (taken[0] !== undefined && taken[0].end <= start) taken.shift();
    for (;;) {
      const { found } = this;
      const own = this.own[this.ownTaken];
      // Where two overlap, the paragraph's own one wins.
      const next = found === null || (own !== undefined && own.start < found.end) ? own : found;
      if (next === undefined || next.start >= end) return taken;
      taken.push(next);
      if (next === own) this.ownTaken++;
      if (found !== null && found.start < next.end) {
        this.found = findReading(this.text, Math.max(found.end, next.end));
      }
    }
  }
}

function findReading(text: string, from: number): Reading | null {
  SAID_OTHERWISE.lastIndex = from;
  const match = SAID_OTHERWISE.exec(text);
  if (match === null) return null;
  const { 1: address, 2: bareNote, index } = match;
  const end = SAID_OTHERWISE.lastIndex;
  if (address !== undefined) return { start: index, end, spoken: HOST.exec(address)?.[1] ?? "" };
  if (bareNote !== undefined) return { start: index + 1, end, spoken: "" };
  return { start: index > from && text[index - 1] === " " ? index - 1 : index, end, spoken: "" };
}
