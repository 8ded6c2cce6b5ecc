import { Readability } from "@mozilla/readability";
import { parseHTML } from "linkedom";

import { UserError } from "@/src/data/userError";
import type { Paragraph } from "@/src/text/paragraph";

export function readPage(html: string): { title: string | null; paragraphs: Paragraph[] } {
  const article = new Readability(parseHTML(html).document).parse();
  const text = article?.textContent?.replace(/\s+/g, " ").trim();
  if (!text) throw new UserError("This page has no text to read.");
  return { title: article?.title || null, paragraphs: [{ text }] };
}
