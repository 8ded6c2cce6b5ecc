import { saveReadyItem } from "@/src/storage/items";
import { paragraphsOf } from "@/src/text/plainText";
import { sentencesOf } from "@/src/text/sentences";

export const split = (text) => sentencesOf(paragraphsOf(text));

export const source = (id, fields = {}) => ({
  id,
  title: `Title of ${id}`,
  sourceType: "paste",
  sourceUrl: null,
  fileName: null,
  ...fields,
});

/** Sentences of uneven length, each of which names the item. */
export const prose = (id, count) =>
  Array.from(
    { length: count },
    (_, index) => `Line ${index} of ${id} goes ${"on and ".repeat((index * 7) % 23)}on.`,
  ).join("\n\n");

export const saveItem = (id, count = 5, fields = {}) =>
  saveReadyItem(source(id, fields), split(prose(id, count)));
