import { LONG_PARAGRAPH_CHARS } from "@/src/text/limits";
import type { Paragraph, Reading } from "@/src/text/paragraph";

const LEGEND = /^-{20,}\s+[【《]テキスト中に現れる記号について[^]*?^-{20,}$/m;
const LEGEND_WITHIN_CHARS = 3000;

/** An editor's note, which may quote another. After ※ it describes a character missing there. */
const EDITORS_NOTE = /(※?)［＃(?:[^［］]|［[^［］]{0,200}］){0,400}］/g;
/** After a bar, ruby covers all that follows it, and its reading may be anything. */
const BARRED_RUBY = "[｜|](?!\\s)([^｜|《》]{1,50})(?<!\\s)《([^《》]{1,100})》";
const KANJI = "[\\u3400-\\u9fff\\uf900-\\ufaff々〆〇ヶ〓]|[\\ud840-\\ud87f][\\udc00-\\udfff]";
/** Else it covers one run of kanji or Latin letters, and must be kana: 絵画《睡蓮》 is a title. */
const PLAIN_RUBY = `《(?<=((?:${KANJI}){1,20}|[A-Za-z\\dＡ-Ｚａ-ｚ０-９]{1,30})《)([ぁ-ヿ ／″＼]{1,50})》`;
const RUBY = new RegExp(`${BARRED_RUBY}|${PLAIN_RUBY}`, "g");
const BETWEEN_SENTENCES = /(?<=。)(?=[ぁ-ヿ一-鿿]|$)/;

/** Aozora Bunko's files begin with a block that explains their notation. */
export function withoutLegend(raw: string): string {
  const legend = LEGEND.exec(raw.slice(0, LEGEND_WITHIN_CHARS));
  if (legend === null) return raw;
  return raw.slice(0, legend.index) + raw.slice(legend.index + legend[0].length);
}

export function withoutEditorsNotes(line: string): string {
  if (!line.includes("［＃")) return line;
  return line.replace(EDITORS_NOTE, (note, missing) => (missing ? missingCharacter(note) : ""));
}

/** Turns ruby into readings. Only a very long text becomes more than one paragraph. */
export function* readRuby(marked: string): Iterable<Paragraph> {
  let text = "";
  let readings: Reading[] = [];
  let position = 0;
  for (const match of marked.matchAll(RUBY)) {
    const { 1: barred = "", 2: barredReading, 3: base = "", 4: kana = "", index } = match;
    let plain = marked.slice(position, index - base.length);
    position = index + match[0].length;
    const breakAt = paragraphBreakIn(plain, text.length);
    if (breakAt >= 0) {
      yield { text: (text + plain.slice(0, breakAt)).trimEnd(), readings };
      [text, readings, plain] = ["", [], plain.slice(breakAt)];
    }
    const start = text.length + plain.length;
    text += plain + barred + base;
    readings.push({ start, end: text.length, spoken: barredReading ?? kana });
  }
  yield { text: text + marked.slice(position), readings };
}

function paragraphBreakIn(plain: string, lengthSoFar: number): number {
  if (lengthSoFar > 2 * LONG_PARAGRAPH_CHARS) return plain.length;
  return lengthSoFar > LONG_PARAGRAPH_CHARS ? plain.search(BETWEEN_SENTENCES) : -1;
}

/** Most notes name only a JIS position; 〓 is the printer's sign for such a character. */
function missingCharacter(note: string): string {
  const code = /U\+([2-9A-F][\dA-F]{3}|2[\dA-F]{4})\b/.exec(note)?.[1];
  return code === undefined ? "〓" : String.fromCodePoint(parseInt(code, 16));
}
