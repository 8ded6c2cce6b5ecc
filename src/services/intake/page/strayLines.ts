import type { ArticleLine } from "@/src/services/intake/page/skeleton";
import type { Block } from "@/src/services/intake/page/outline";

type StrayTest = (line: ArticleLine, index: number) => boolean;

const SHORT_LINE_CHARS = 200;
const SENTENCE_END = /[.!?。！？]["”’」』)）]?$/;
const LABEL =
  /^[^\p{L}\p{N}]*(?:advert(?:isement)?s?|sponsored|share(?: this)?|subscribe|comments|loading[a-z ]*|(?:story |article )?continues?(?: reading)? below[a-z ]*|広告|スポンサード?リンク)[^\p{L}\p{N}]*$/iu;
const CREDIT =
  /^(?:copyright )?©|^copyright \d|all rights reserved|\((?:image|photo|picture|credit)s?(?: credit)?:|^(?:image|photo)(?: credit| source)?:|\((?:AP Photo|[^()]*Getty Images)[^()]*\)$|無断転載/i;
const POINTER =
  /^\W*(?:related|(?:read|see) (?:more|also|next)|also read|more|read|watch)(?: \w+)?:|^[【■・]?(?:関連|あわせて読みたい)/i;
const APPEAL =
  /click here|^(?:sign up|subscribe)\b|(?:sign up|subscribe) (?:for|to) (?:our|the .*newsletter)|^follow .* on (?:twitter|facebook|instagram|x\b)/i;
const INTRODUCES_LINKS =
  /^[^\p{L}]*(?:related|more |read (?:more|next)|don.t miss|you (?:may|might) also|see also|関連|あわせて読みたい)/iu;
const DATELINE = /^by |\d:\d\d|\b20\d\d\b| ago$/i;

/** Drops what sites scatter through an article: captions, credits, links to other stories. */
export function withoutStrayLines(article: ArticleLine[]): ArticleLine[] {
  let lines = article;
  for (const rule of [inSmallSuspect, () => isLinkOrCaption, () => isStockPhrase, isDateline]) {
    const isStray: StrayTest = rule(lines);
    const rest = lines.filter((line, index) => !isStray(line, index));
    // A rule that would take most of the text is wrong about this page: it may be a list of links.
    if (charsOf(rest) > charsOf(lines) / 2) lines = rest;
  }
  return lines.slice(0, lines.findLastIndex((line) => line.role !== "heading") + 1 || undefined);
}

function charsOf(lines: ArticleLine[]): number {
  return lines.reduce((sum, line) => sum + line.paragraph.text.length, 0);
}

function inSmallSuspect(lines: ArticleLine[]): StrayTest {
  const sizes = new Map<Block | null, number>();
  for (const { suspect, paragraph } of lines)
    sizes.set(suspect, (sizes.get(suspect) ?? 0) + paragraph.text.length);
  const small = charsOf(lines) / 3;
  return ({ suspect }) => suspect !== null && (sizes.get(suspect) ?? 0) < small;
}

function isLinkOrCaption({
  paragraph: { text },
  linkChars,
  furnitureChars,
  role,
}: ArticleLine): boolean {
  const most = text.length * 0.8;
  return furnitureChars > most || (linkChars > most && role === "text" && !/[.!。]$/.test(text));
}

function isStockPhrase({ paragraph: { text }, linkChars, role }: ArticleLine): boolean {
  if (text.length > SHORT_LINE_CHARS || role === "cell") return false;
  return (
    LABEL.test(text) ||
    CREDIT.test(text) ||
    (text.length < 30 && INTRODUCES_LINKS.test(text) && !SENTENCE_END.test(text)) ||
    (linkChars > 0 && (POINTER.test(text) || APPEAL.test(text)))
  );
}

/** A date or byline above the first sentence. */
function isDateline(lines: ArticleLine[]): StrayTest {
  const firstSentence = lines.findIndex(
    ({ paragraph: { text }, role }) =>
      role !== "heading" && (SENTENCE_END.test(text) || text.length > 100),
  );
  return ({ paragraph, role }, index) =>
    index < firstSentence && role === "text" && DATELINE.test(paragraph.text);
}
