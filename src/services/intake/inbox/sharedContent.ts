import { z } from "zod";

import { parseLink } from "@/src/services/intake/link";
import type { Paragraph } from "@/src/text/paragraph";
import { paragraphsOf } from "@/src/text/plainText";
import { sentencesOf } from "@/src/text/sentences";

export type Share = { kind: "link"; url: string } | { kind: "text"; text: string };

const pageSchema = z.object({
  url: z.string(),
  title: z.string().nullable(),
  paragraphs: z.array(
    z.object({
      text: z.string(),
      readings: z
        .array(z.object({ start: z.number(), end: z.number(), spoken: z.string() }))
        .optional(),
    }),
  ),
});
export type SharedPage = z.infer<typeof pageSchema>;

const ADDRESS = /https?:\/\/\S+/gi;
/** Up to this much beside an address is taken for the title that apps send with a link. */
const MAX_CAPTION_CHARS = 300;
/** Chrome sends selected text in quotes, then a link to its place on the page. */
const LINK_TO_SELECTION = ":~:text=";

/** Tells a link from text. Throws a UserError for what the app could never store. */
export function readShare(shared: string): Share {
  const share = classify(shared.trim());
  if (share.kind === "text") refuseIfUnusable(paragraphsOf(share.text));
  return share;
}

/** Throws if the file is damaged, or holds what the app could never store. */
export function readSharedPage(json: string): SharedPage {
  const page = pageSchema.parse(JSON.parse(json));
  refuseIfUnusable(page.paragraphs);
  return page;
}

function classify(text: string): Share {
  const [address, anotherAddress] = text.match(ADDRESS) ?? [];
  const isAtAnEnd = address !== undefined && (text.startsWith(address) || text.endsWith(address));
  if (!isAtAnEnd) return { kind: "text", text };
  const beside = text.replace(address, "").trim();
  if (beside !== "" && address.includes(LINK_TO_SELECTION)) {
    return { kind: "text", text: beside.replace(/^"(.*)"$/s, "$1") };
  }
  const isLink = anotherAddress === undefined && beside.length <= MAX_CAPTION_CHARS;
  return isLink ? { kind: "link", url: parseLink(address) } : { kind: "text", text };
}

/** Splitting is what finds that a text is empty or too long. */
function refuseIfUnusable(paragraphs: Iterable<Paragraph>): void {
  const sentences = sentencesOf(paragraphs)[Symbol.iterator]();
  while (!sentences.next().done);
}
