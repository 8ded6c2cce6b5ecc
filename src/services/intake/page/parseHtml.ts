import { decodeHTML } from "entities/decode";
import { type Handler, Parser, Tokenizer } from "htmlparser2";

import { UserError } from "@/src/data/userError";
import { isUnread } from "@/src/services/intake/page/furniture";
import { type Tag, textOf } from "@/src/services/intake/page/tag";

export interface ParsedPage {
  /** Without code, controls, media or hidden parts. */
  root: Tag;
  /** What the page calls itself when it is shared, or else in its title tag. */
  name: string;
  /** The text of its first few h1 tags. */
  headlines: string[];
}

/** Browsers stop nesting at 512, and the parser's cost for each tag grows with the depth. */
const MAX_DEPTH = 1000;
/** Enough for the longest text with ruby on every word. */
const MAX_TAGS = 500_000;
const MAX_HEADLINES = 5;

/**
 * Most of a page is scripts and attribute values, which the tokenizer's private `fastForwardTo`
 * steps through one character at a time. Without a JIT, `indexOf` is many times faster.
 */
class SkippingTokenizer extends Tokenizer {}
Object.assign(SkippingTokenizer.prototype, {
  fastForwardTo(this: { buffer: string; offset: number; index: number }, code: number): boolean {
    const found = this.buffer.indexOf(String.fromCharCode(code), this.index - this.offset + 1);
    this.index = this.offset + (found === -1 ? this.buffer.length - 1 : found);
    return found !== -1;
  },
});

/** Runs linkedom's own parser into plain objects, which cost far less than DOM nodes. */
export function parseHtml(html: string): ParsedPage {
  const root: Tag = { name: "body", attributes: {}, children: [] };
  const open = [root];
  let tagCount = 0;
  let sharedTitle: string | undefined;
  let titleTag: Tag | undefined;
  const headlines: Tag[] = [];
  const handler: Partial<Handler> = {
    onopentag(name, attributes) {
      if (open.length > MAX_DEPTH) throw new UserError("This page is nested too deeply to read.");
      if (++tagCount > MAX_TAGS) throw new UserError("This page is too large to read.");
      const tag: Tag = { name, attributes, children: [] };
      const parent = open.at(-1);
      if (name === "meta" && attributes.property === "og:title") sharedTitle ||= attributes.content;
      if (name === "title" && parent?.name !== "svg") titleTag ??= tag;
      if (name === "h1" && headlines.length < MAX_HEADLINES) headlines.push(tag);
      if (!isUnread(tag)) parent?.children.push(tag);
      open.push(tag);
    },
    ontext: (text) => open.at(-1)?.children.push(decodeHTML(text)),
    onclosetag: () => open.pop(),
  };
  // The parser skips ahead only while it leaves entities alone.
  new Parser(handler, { Tokenizer: SkippingTokenizer, decodeEntities: false }).end(html);
  const name = oneLine(decodeHTML(sharedTitle ?? "")) || oneLine(titleTag ?? "");
  return { root, name, headlines: headlines.map(oneLine).filter(Boolean) };
}

function oneLine(node: Tag | string): string {
  return textOf(node).replace(/\s+/g, " ").trim();
}
