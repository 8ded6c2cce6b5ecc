import type { Item } from "@/src/data/model";

/** Where an item came from, in a few words: its domain, its file name or "Pasted text". */
export function sourceLabel(item: Pick<Item, "sourceUrl" | "fileName">): string {
  if (item.sourceUrl !== null) return new URL(item.sourceUrl).hostname.replace(/^www\./, "");
  return item.fileName ?? "Pasted text";
}
