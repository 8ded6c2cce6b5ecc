import { sourceLabel } from "@/src/data/sourceLabel";
import { messageOf } from "@/src/data/userError";
import { messages } from "@/src/services/player/messages";
import type { PlayerState } from "@/src/services/player/playerState";
import type { PlayerPorts } from "@/src/services/player/ports";
import { reportOnce } from "@/src/services/player/reportOnce";
import { ticksToSeconds } from "@/src/text/timeline";

/** Keeps the media session showing the player's state. */
export class LockScreen {
  /** Resolves once speech may start. Speech goes on even if the session has failed. */
  started: Promise<void> = Promise.resolve();
  private shown: PlayerState["status"] = "stopped";
  private readonly report: (update: Promise<void>) => Promise<void>;

  constructor(private readonly ports: PlayerPorts) {
    this.report = reportOnce((error) => ports.tell(messageOf(error, messages.sessionFailed)));
  }

  show({ status, place }: PlayerState): void {
    if (status === "stopped") {
      if (this.shown !== "stopped") void this.report(this.ports.session.release());
      this.shown = status;
      return;
    }
    if (!place) return;
    const { rate } = this.ports.settings.getState();
    const { item, extent } = place.track;
    const update = this.report(
      this.ports.session.show({
        title: item.title,
        source: sourceLabel(item),
        elapsedSeconds: ticksToSeconds(place.sentence.tickStart, rate),
        totalSeconds: ticksToSeconds(extent.ticks, rate),
        playing: status === "playing",
      }),
    );
    if (this.shown !== "playing") this.started = update;
    this.shown = status;
  }
}
