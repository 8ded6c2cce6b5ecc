import { annotationOf } from "@/src/services/intake/page/annotations";
import { isOrnament, looksLikeFurniture } from "@/src/services/intake/page/furniture";
import { type Line, LineWriter, type Setting } from "@/src/services/intake/page/lineWriter";
import { type Tag, textOf } from "@/src/services/intake/page/tag";
import type { Paragraph } from "@/src/text/paragraph";
import { paragraphsOf } from "@/src/text/plainText";

/** A block tag with only its text left: inner blocks, and the runs of lines between them. */
export interface Block {
  tag: Tag;
  children: (Block | Line[])[];
  /** Characters outside links, in runs long enough to be prose. */
  proseChars: number;
  /** The part of that prose which is in no suspect block. */
  clearChars: number;
  /** It looks like furniture. Sites give such names to what wraps the article too. */
  isSuspect: boolean;
  hasImage: boolean;
}

const BLOCK_TAGS = new Set(
  `address article aside blockquote body caption center dd details div dl dt fieldset figcaption
  figure footer form h1 h2 h3 h4 h5 h6 header hgroup hr legend li main menu nav ol p pre section
  summary table tbody td tfoot th thead tr ul`.split(/\s+/),
);
const MIN_PROSE_CHARS = 25;

export function outlineOf(tag: Tag, isLink = false): Block {
  const block: Block = {
    tag,
    children: [],
    proseChars: 0,
    clearChars: 0,
    isSuspect: false,
    hasImage: false,
  };
  if (tag.name === "pre") {
    addLines(block, Array.from(paragraphsOf(textOf(tag)), plainLine));
  } else {
    const writer = new LineWriter();
    addChildren(block, writer, tag, { isLink: isLink || isLinkTag(tag), isFurniture: false });
    addLines(block, writer.take());
  }
  if (block.children.length === 0 || tag.name === "body" || tag.name === "html") return block;
  const isSuspect = (tag.name === "figure" && block.hasImage) || looksLikeFurniture(tag);
  return isSuspect ? { ...block, isSuspect, clearChars: 0 } : block;
}

function addChildren(block: Block, writer: LineWriter, parent: Tag, setting: Setting): void {
  for (const child of parent.children) {
    if (typeof child === "string") {
      writer.write(child, setting);
    } else if (isBlock(child)) {
      addLines(block, writer.take());
      const inner = outlineOf(child, setting.isLink);
      if (inner.children.length > 0) block.children.push(inner);
      block.proseChars += inner.proseChars;
      block.clearChars += inner.clearChars;
      block.hasImage ||= inner.hasImage;
    } else if (child.name === "br") {
      writer.lineBreak();
    } else if (child.name === "img") {
      block.hasImage = true;
    } else if (!isOrnament(child, setting.isLink)) {
      addInline(block, writer, child, setting);
    }
  }
}

function addInline(block: Block, writer: LineWriter, tag: Tag, outer: Setting): void {
  const annotated = annotationOf(tag);
  if (annotated !== null) {
    for (const { shown, spoken } of annotated) writer.write(shown, outer, spoken);
    return;
  }
  const isLink = outer.isLink || isLinkTag(tag);
  // Most inline tags are in links, whose lines have a rule of their own.
  const isFurniture = outer.isFurniture || (!isLink && looksLikeFurniture(tag));
  addChildren(block, writer, tag, { isLink, isFurniture });
}

function addLines(block: Block, lines: Line[]): void {
  if (lines.length > 0) block.children.push(lines);
  const ownChars = lines.reduce(
    (sum, line) => sum + line.paragraph.text.length - line.linkChars,
    0,
  );
  if (ownChars < MIN_PROSE_CHARS) return;
  block.proseChars += ownChars;
  block.clearChars += ownChars;
}

function plainLine(paragraph: Paragraph): Line {
  return { paragraph, linkChars: 0, furnitureChars: 0 };
}

/** Spans, links and custom elements count too when they wrap blocks. */
function isBlock({ name, children }: Tag): boolean {
  return (
    BLOCK_TAGS.has(name) ||
    children.some((child) => typeof child !== "string" && BLOCK_TAGS.has(child.name))
  );
}

function isLinkTag({ name, attributes }: Tag): boolean {
  return name === "a" && attributes.href !== undefined;
}
