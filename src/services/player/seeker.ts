import type { Place, Sentence, Track, Variant } from "@/src/data/model";
import { isSamePlace } from "@/src/services/player/places";
import type { PlayerPorts } from "@/src/services/player/ports";
import { secondsToTicks } from "@/src/text/timeline";

/** Finds a new place from the current one. In an item that is gone, it stays where it is. */
export type Seek = (from: Place) => Promise<Place>;

/** Skips closer together than this add up, with nothing lost to snapping. */
const BURST_MS = 1000;
const LOOK_BACK_SENTENCES = 48;

/** Works out where skips, scrubs and variant switches land. */
export class Seeker {
  private lastSkip: { pressedAt: number; aim: number; landed: Place } | undefined;
  private lastSwitch: { from: Place; landed: Place } | undefined;

  constructor(private readonly ports: PlayerPorts) {}

  skip(seconds: number): Seek {
    const pressedAt = this.ports.clock.now();
    const distance = secondsToTicks(seconds, this.ports.settings.getState().rate);
    return async (from) => {
      const { track, sentence } = from;
      const last = this.lastSkip;
      const addsUp =
        last && pressedAt - last.pressedAt < BURST_MS && isSamePlace(last.landed, from);
      const origin = addsUp ? last.aim : sentence.tickStart;
      const aim = Math.min(Math.max(origin + distance, 0), track.extent.ticks - 1);
      // However long this sentence is, a skip leaves it.
      const found =
        seconds > 0
          ? await this.ports.library.sentenceAtTick(track, Math.max(aim, sentence.tickEnd))
          : await this.spokenUpTo(track, Math.min(aim, sentence.tickStart - 1));
      const landed = { track, sentence: found ?? sentence };
      this.lastSkip = { pressedAt, aim, landed };
      return landed;
    };
  }

  scrub(fraction: number): Seek {
    return async ({ track, sentence }) => {
      const tick = Math.round(fraction * track.extent.ticks);
      return {
        track,
        sentence: (await this.ports.library.sentenceAtTick(track, tick)) ?? sentence,
      };
    };
  }

  switchVariant(variant: Variant): Seek {
    return async (from) => {
      if (from.track.variant === variant) return from;
      // A summary's sentence can stand for minutes of text, so a glance at it must not round the place.
      if (this.lastSwitch && isSamePlace(this.lastSwitch.landed, from)) return this.lastSwitch.from;
      const track = await this.ports.library.getTrack(from.track.item.id, variant);
      if (!track) return from;
      const share = from.sentence.charStart / from.track.extent.charCount;
      const charOffset = Math.round(share * track.extent.charCount);
      const sentence = await this.ports.library.sentenceAtChar(track, charOffset);
      if (!sentence) return from;
      this.lastSwitch = { from, landed: { track, sentence } };
      return this.lastSwitch.landed;
    };
  }

  /** Going back onto a rule or an ornament would only play the sentence that was just left. */
  private async spokenUpTo(track: Track, tick: number): Promise<Sentence | null> {
    const sentence = await this.ports.library.sentenceAtTick(track, tick);
    if (!sentence || sentence.spoken) return sentence;
    const fromIndex = Math.max(0, sentence.index - LOOK_BACK_SENTENCES);
    const before = await this.ports.library.readSentences(
      track,
      fromIndex,
      sentence.index - fromIndex,
    );
    return before.filter((earlier) => earlier.spoken).at(-1) ?? sentence;
  }
}
