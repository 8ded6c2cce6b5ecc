import { Readability } from "@mozilla/readability";

import type { Block } from "@/src/services/intake/page/outline";
import { type ArticleLine, charsOf, Skeleton } from "@/src/services/intake/page/skeleton";
import { MAX_RAW_CHARS, tooLongError } from "@/src/text/limits";

/** A page of more blocks is a book or a vast table, which Readability would take minutes over. */
const MAX_SCORED_RUNS = 10_000;
const LEAST_SHARE_OF_ARTICLE = 0.7;
const READABILITY_OPTIONS = {
  serializer: (node: Node) => node as Element,
  keepClasses: true,
  // Under this length it tries again less strictly. Its own 500 is a whole Japanese news item.
  charThreshold: 140,
  // Lines of links are dropped one by one later, not with the prose around them.
  linkDensityModifier: 0.3,
};

/** The lines of the part of a page that Readability takes for its article. */
export function articleOf(page: Block): ArticleLine[] {
  if (page.proseChars > MAX_RAW_CHARS) throw tooLongError();
  const scope = markedContentIn(page, page.proseChars / 2) ?? page;
  const skeleton = new Skeleton(scope);
  if (skeleton.runs.length > MAX_SCORED_RUNS) return skeleton.runs.flat();
  const content = new Readability(skeleton.document, READABILITY_OPTIONS).parse()?.content;
  const lines = content ? skeleton.linesIn(content) : [];
  if (!isMarked(scope, "article")) return lines;
  // Of an article that is laid out in several columns or chunks, Readability may take just one.
  if (charsOf(lines) < scope.clearChars * LEAST_SHARE_OF_ARTICLE) return skeleton.runs.flat();
  return withInnerProse(lines, skeleton.runs.flat());
}

/** Beside the block that it likes best, Readability drops headings, lists and short paragraphs. */
function withInnerProse(chosen: ArticleLine[], all: ArticleLine[]): ArticleLine[] {
  const kept = new Set(chosen);
  const first = all.findIndex((line) => kept.has(line));
  const last = all.map((line) => kept.has(line)).lastIndexOf(true);
  return all
    .slice(first, last + 1)
    .filter((line) => kept.has(line) || (line.linkChars === 0 && line.suspect === null));
}

/** The innermost block that the page marks as its content, if it holds more prose than `least`. */
function markedContentIn(block: Block, least: number): Block | null {
  const inner = block.children.find(
    (child): child is Block => !Array.isArray(child) && child.proseChars > least,
  );
  const own = isMarked(block, "article") || isMarked(block, "main") ? block : null;
  return (inner && markedContentIn(inner, least)) ?? own;
}

function isMarked({ tag: { name, attributes } }: Block, mark: "article" | "main"): boolean {
  return name === mark || attributes.role === mark || attributes.id === mark;
}
