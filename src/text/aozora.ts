import { LONG_PARAGRAPH_CHARS } from "@/src/text/limits";
import type { Paragraph, Reading } from "@/src/text/paragraph";

const LEGEND = /^-{20,}\s+[【《]テキスト中に現れる記号について[^]*?^-{20,}$/m;
const LEGEND_WITHIN_CHARS = 3000;

/** An editor's note, which may quote another. After ※ it describes a character missing there. */
const EDITORS_NOTE = /(※?)［＃(?:[^［］]|［[^［］]{0,200}］){0,400}］/g;
/** With a bar the reading may be anything. Without one it must be kana: 絵画《睡蓮》 is a title. */
const RUBY =
  /[｜|]([^｜|《》\s](?:[^｜|《》]{0,48}[^｜|《》\s])?)《([^《》]{1,100})》|《([ぁ-ヿ ／″＼]{1,50})》/g;
const KANJI_RUN = /(?:[\u3400-\u9fff\uf900-\ufaff々〆〇ヶ〓]|[\ud840-\ud87f][\udc00-\udfff])+$/;
const LATIN_RUN = /[A-Za-z\dＡ-Ｚａ-ｚ０-９]+$/;
const MAX_BASE_CHARS = 20;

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
  if (!marked.includes("《")) return yield { text: marked };
  let text = "";
  let readings: Reading[] = [];
  let position = 0;
  for (const match of marked.matchAll(RUBY)) {
    const [markup, barred = "", barredReading, kana = ""] = match;
    let plain = marked.slice(position, match.index);
    position = match.index + markup.length;
    const base = barred || baseAtEndOf(plain);
    const breakAt = text.length > LONG_PARAGRAPH_CHARS ? plain.search(/。[ぁ-ヿ一-鿿]/) + 1 : 0;
    if (breakAt > 0) {
      yield { text: text + plain.slice(0, breakAt), readings };
      [text, readings, plain] = ["", [], plain.slice(breakAt)];
    }
    text += plain + (base === "" ? markup : barred);
    if (base === "") continue;
    readings.push({
      start: text.length - base.length,
      end: text.length,
      spoken: barredReading ?? kana,
    });
  }
  yield { text: text + marked.slice(position), readings };
}

/** Without a bar, ruby belongs to the run of kanji, or of Latin letters, before it. */
function baseAtEndOf(text: string): string {
  const tail = text.slice(-MAX_BASE_CHARS);
  return (KANJI_RUN.exec(tail) ?? LATIN_RUN.exec(tail))?.[0] ?? "";
}

/** Most notes name only a JIS position; 〓 is the printer's sign for such a character. */
function missingCharacter(note: string): string {
  const code = /U\+([2-9A-F][\dA-F]{3}|2[\dA-F]{4})\b/.exec(note)?.[1];
  return code === undefined ? "〓" : String.fromCodePoint(parseInt(code, 16));
}
