import type { Place, Sentence, Track } from "@/src/data/model";

export type SpokenTitle = Pick<Sentence, "spoken" | "language">;

export interface Destination {
  place: Place;
  /** Said before the text. */
  title?: SpokenTitle;
}

export function isSameTrack(a: Track | undefined, b: Track | undefined): boolean {
  return a?.item.id === b?.item.id && a?.variant === b?.variant;
}

export function isSamePlace(a: Place | null | undefined, b: Place | null | undefined): boolean {
  return isSameTrack(a?.track, b?.track) && a?.sentence.index === b?.sentence.index;
}
