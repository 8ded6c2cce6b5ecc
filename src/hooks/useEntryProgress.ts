import type { BacklogEntry, Place } from "@/src/data/model";
import { usePlayer } from "@/src/hooks/usePlayer";

export type Progress = Pick<BacklogEntry, "ticks" | "ticksHeard">;

export function progressAt({ track, sentence }: Place): Progress {
  return { ticks: track.extent.ticks, ticksHeard: sentence.tickStart };
}

/** The stored progress, or the live one for the player's item. Other entries are not redrawn. */
export function useEntryProgress(entry: BacklogEntry): Progress {
  const live = usePlayer(({ place }) => (place?.track.item.id === entry.item.id ? place : null));
  return live ? progressAt(live) : entry;
}
