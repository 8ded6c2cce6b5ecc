import type { Place } from "@/src/data/model";

export interface PlayerState {
  /** "stopped" holds no media session, but keeps its place unless the queue ran out. */
  status: "stopped" | "paused" | "playing";
  /** The highlighted sentence. `place.track` keeps its identity from sentence to sentence. */
  place: Place | null;
}
