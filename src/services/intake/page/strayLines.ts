import type { Block } from "@/src/services/intake/page/outline";
import { type ArticleLine, charsOf } from "@/src/services/intake/page/skeleton";

/** Looks at a whole article, and gives the test for one of its lines. */
type Rule = (lines: ArticleLine[]) => (line: ArticleLine, index: number) => boolean;

const MAX_STOCK_PHRASE_CHARS = 200;
const MAX_LABEL_CHARS = 30;
const MAX_DATELINE_CHARS = 100;
/** The share of a line that makes it a link or a caption as a whole. */
const MOST = 0.8;

const SENTENCE_END = /[.!?。！？]["”’」』)）]?$/;
const DATELINE = /^by |\d:\d\d|\b20\d\d\b| ago$/i;
const LABEL =
  /^[-–—([【 ]*(?:advert(?:isement)?s?|sponsored|share(?: this)?|subscribe|loading(?: content)?|(?:story |article )?continues?(?: reading)? below[a-z ]*|広告|スポンサード?リンク)[-–—)\]】:.… ]*$/i;
const CREDIT =
  /^(?:copyright )?©|^copyright \d|all rights reserved\.?$|\((?:image|photo|picture|credit)s?(?: credit)?:|^(?:image|photo)(?: credit| source)?:|\((?:AP Photo|[^()]*Getty Images)[^()]*\)$|無断転載禁止/i;
const POINTER =
  /^\W*(?:related|(?:read|see) (?:more|also|next)|also read|more|read|watch)(?: \w+)?:|^[【■・]?(?:関連(?:記事|リンク|[:：】])|あわせて読みたい)/i;
const APPEAL =
  /click here|^(?:sign up|subscribe)\b|(?:sign up|subscribe) (?:for|to) (?:our|the .*newsletter)|^follow .* on (?:twitter|facebook|instagram|x\b)/i;
const LINK_LIST_LABEL =
  /^\P{L}*(?:related|more |read (?:more|next)|don.t miss|you (?:may|might) also|see also|関連|あわせて読みたい)/iu;

/** Drops what sites scatter through an article: captions, credits, links to other stories. */
export function withoutStrayLines(article: ArticleLine[]): ArticleLine[] {
  let lines = article;
  for (const rule of [smallSuspects, linksAndCaptions, stockPhrases, datelines, lastHeadings]) {
    const isStray = rule(lines);
    const rest = lines.filter((line, index) => !isStray(line, index));
    // A rule that would take most of the text is wrong about this page: it may be a list of links.
    if (charsOf(rest) > charsOf(lines) / 2) lines = rest;
  }
  return lines;
}

const smallSuspects: Rule = (lines) => {
  const sizes = new Map<Block | null, number>();
  for (const { suspect, paragraph } of lines)
    sizes.set(suspect, (sizes.get(suspect) ?? 0) + paragraph.text.length);
  const small = charsOf(lines) / 3;
  return ({ suspect }) => suspect !== null && (sizes.get(suspect) ?? 0) < small;
};

const linksAndCaptions: Rule = (lines) => (line, index) => {
  const { text } = line.paragraph;
  const next = lines[index + 1];
  const isLabel = text.length <= MAX_LABEL_CHARS && LINK_LIST_LABEL.test(text);
  return (
    line.furnitureChars > text.length * MOST ||
    isBareLink(line) ||
    (isLabel && (next === undefined || isBareLink(next)))
  );
};

function isBareLink({ paragraph: { text }, linkChars, role }: ArticleLine): boolean {
  return role === "text" && linkChars > text.length * MOST && !/[.!。]$/.test(text);
}

const stockPhrases: Rule =
  () =>
  ({ paragraph: { text }, linkChars, role }) =>
    text.length <= MAX_STOCK_PHRASE_CHARS &&
    role !== "cell" &&
    (LABEL.test(text) ||
      CREDIT.test(text) ||
      (linkChars > 0 && (POINTER.test(text) || APPEAL.test(text))));

/** Dates and bylines above the first sentence. */
const datelines: Rule = (lines) => {
  const firstSentence = lines.findIndex(
    ({ paragraph: { text }, role }) =>
      role !== "heading" && (SENTENCE_END.test(text) || text.length > MAX_DATELINE_CHARS),
  );
  return ({ paragraph, role }, index) =>
    index < firstSentence && role === "text" && DATELINE.test(paragraph.text);
};

/** Headings with nothing left under them. */
const lastHeadings: Rule = (lines) => {
  const lastText = lines.map(({ role }) => role === "heading").lastIndexOf(false);
  return (_, index) => index > lastText;
};
