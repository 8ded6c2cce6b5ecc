import type { Place } from "@/src/data/model";
import { selectEntry } from "@/src/storage/backlog";
import { read, transact, write } from "@/src/storage/database";
import { updateReadState } from "@/src/storage/queue";
import { selectPage, selectTrack } from "@/src/storage/tracks";

/** The saved place, else the start of the default view. Null unless the item is ready. */
export function loadPlace(itemId: string): Promise<Place | null> {
  return read(async (db) => {
    const entry = await selectEntry(db, itemId);
    const track = entry && (await selectTrack(db, itemId, entry.variant));
    if (entry === null || track === null) return null;
    const [sentence] = await selectPage(db, track, entry.sentenceIndex, 1);
    return sentence ? { track, sentence } : null;
  });
}

/** Does nothing if the item is gone. */
export async function savePlace({ track, sentence }: Place): Promise<void> {
  await write((db) =>
    db.run(
      `REPLACE INTO progress (itemId, variant, sentenceIndex, charOffset, tick, updatedAt)
      SELECT id, :variant, :index, :charStart, :tickStart, :now FROM liveItem WHERE id = :itemId`,
      {
        itemId: track.item.id,
        variant: track.variant,
        index: sentence.index,
        charStart: sentence.charStart,
        tickStart: sentence.tickStart,
        now: Date.now(),
      },
    ),
  );
}

/** Drops the place, so that the item plays again from its start. */
export function finishItem(itemId: string, markRead: boolean): Promise<void> {
  return transact(async (db) => {
    await db.run(
      "DELETE FROM progress WHERE itemId = (SELECT id FROM liveItem WHERE id = :itemId)",
      { itemId },
    );
    if (markRead) await updateReadState(db, itemId, "read");
  });
}
