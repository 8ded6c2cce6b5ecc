import type { Paragraph } from "@/src/text/paragraph";

export function* paragraphsOf(raw: string): Iterable<Paragraph> {
  for (const [line] of raw.matchAll(/[^\r\n]+/g)) {
    const text = line.trim();
    if (text !== "") yield { text };
  }
}
