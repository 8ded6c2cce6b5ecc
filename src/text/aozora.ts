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
/** After a kind of work, anything but its own reading is the work's title: 絵画《ひまわり》. */
const KINDS_OF_WORK = new Map(
  Object.entries({
    絵画: "かいが",
    映画: "えいが",
    作品: "さくひん",
    歌劇: "かげき",
    彫刻: "ちょうこく",
    代表作: "だいひょうさく",
  }),
);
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
  for (
    let match = rubyAfter(marked, 0);
    match !== null;
    match = rubyAfter(marked, match.index + match[0].length)
  ) {
    const { 1: barred = "", 2: barredReading, 3: base = "", 4: kana = "", index } = match;
    if ((KINDS_OF_WORK.get(base) ?? kana) !== kana) continue;
    let plain = marked.slice(position, index - base.length);
    position = index + match[0].length;
    const breakAt = text.length > LONG_PARAGRAPH_CHARS ? paragraphBreakIn(plain, text.length) : -1;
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

function rubyAfter(text: string, from: number): RegExpExecArray | null {
  RUBY.lastIndex = from;
  return RUBY.exec(text);
}

function paragraphBreakIn(plain: string, lengthSoFar: number): number {
  return lengthSoFar > 2 * LONG_PARAGRAPH_CHARS ? plain.length : plain.search(BETWEEN_SENTENCES);
}

/** Most notes name only a JIS position; 〓 is the printer's sign for such a character. */
function missingCharacter(note: string): string {
  const code = /U\+([2-9A-F][\dA-F]{3}|2[\dA-F]{4})\b/.exec(note)?.[1];
  return code === undefined ? "〓" : String.fromCodePoint(parseInt(code, 16));
}
