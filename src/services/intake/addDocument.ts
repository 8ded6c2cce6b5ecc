import type { Item } from "@/src/data/model";
import { announceChange } from "@/src/services/library/changes";
import { type ItemSource, saveReadyItem } from "@/src/storage/items";
import type { Paragraph } from "@/src/text/paragraph";
import { sentencesOf } from "@/src/text/sentences";

/** Saves text as a new item at the end of the queue: all of it or, on any error, none. */
export async function addDocument(
  source: ItemSource,
  paragraphs: Iterable<Paragraph>,
): Promise<Item> {
  const item = await saveReadyItem(source, sentencesOf(paragraphs));
  await announceChange(item.id);
  return item;
}
