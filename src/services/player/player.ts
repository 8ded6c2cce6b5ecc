import { createStore } from "zustand/vanilla";

import type { Place, Sentence, Settings, Variant, Voice } from "@/src/data/model";
import { messageOf } from "@/src/data/userError";
import { Bookmark } from "@/src/services/player/bookmark";
import { nextIntent, type Intent, type IntentEvent } from "@/src/services/player/intent";
import { LockScreen } from "@/src/services/player/lockScreen";
import { messages } from "@/src/services/player/messages";
import { MoveLine, type Move } from "@/src/services/player/moveLine";
import {
  type Destination,
  isSamePlace,
  isSameTrack,
  type SpokenTitle,
} from "@/src/services/player/places";
import type { PlayerState } from "@/src/services/player/playerState";
import type { PlayerPorts } from "@/src/services/player/ports";
import { Seeker, type Seek } from "@/src/services/player/seeker";
import { Speaker } from "@/src/services/player/speaker";
import { UpNext } from "@/src/services/player/upNext";
import type { SessionEvent } from "@/src/services/session/mediaSession";

/**
 * Commands change the listener's intent at once, and move the place as fast as storage answers.
 * Speech follows from the two: it runs while the intent is to play and no move is under way.
 */
export class Player {
  readonly store = createStore<PlayerState>(() => ({ status: "stopped", place: null }));
  private intent: Intent = { status: "stopped" };
  private title: SpokenTitle | undefined;

  private readonly moves: MoveLine;
  private readonly speaker: Speaker;
  private readonly seeker: Seeker;
  private readonly upNext: UpNext;
  private readonly bookmark: Bookmark;
  private readonly lockScreen: LockScreen;

  constructor(private readonly ports: PlayerPorts) {
    this.moves = new MoveLine(ports.clock, {
      here: () => this.place && { place: this.place, title: this.title },
      onArrive: (destination) => this.arrive(destination),
      onFailure: (error) => this.giveUp(messageOf(error, messages.readFailed)),
      onRelease: () => this.speakIfDue(),
    });
    this.speaker = new Speaker(ports, {
      onSentence: (sentence) => this.onSentence(sentence),
      onEnd: (finished) => this.onEnd(finished),
      onGiveUp: (reason) => this.giveUp(reason),
    });
    this.seeker = new Seeker(ports);
    this.upNext = new UpNext(ports);
    this.bookmark = new Bookmark(ports);
    this.lockScreen = new LockScreen(ports);
    ports.session.listen((event) => this.onSessionEvent(event));
    ports.settings.subscribe((settings, previous) => this.onSettings(settings, previous));
  }

  /** Takes up the place of the last launch, silently. */
  restore(place: Place): void {
    if (!this.place) this.store.setState({ place });
  }

  play(): void {
    this.want({ type: "play" });
  }

  pause(): void {
    this.want({ type: "pause" });
  }

  stop(): void {
    this.want({ type: "stop" });
  }

  playItem(itemId: string): void {
    if (!this.holds(itemId) || this.moves.busy) {
      this.move(async (from) => {
        if (this.holds(itemId)) return from;
        const place = await this.ports.library.loadPlace(itemId);
        return place && { place };
      });
    }
    this.play();
  }

  playFrom(place: Place): void {
    this.speaker.silence();
    this.moves.overrule();
    this.arrive({ place });
    this.play();
  }

  /** A seek acts on the item of `shown`. If that is not in the player, only its saved place moves. */
  skip(seconds: number, shown?: Place): void {
    this.seek(this.seeker.skip(seconds), shown);
    if (this.moves.busy) this.moves.settle();
  }

  scrub(fraction: number, shown?: Place): void {
    this.seek(this.seeker.scrub(fraction), shown);
  }

  switchVariant(variant: Variant, shown?: Place): void {
    this.seek(this.seeker.switchVariant(variant), shown);
  }

  nextItem(): void {
    this.move((from) => this.upNext.take(from));
  }

  previewVoice(voice: Voice): void {
    this.pause();
    this.speaker.preview(voice);
  }

  onQueueChanged(): void {
    this.upNext.forget();
  }

  onItemRemoved(itemId: string): void {
    this.upNext.forget();
    // A move that is under way may be about to land on it.
    if (!this.holds(itemId) && !this.moves.busy) return;
    this.move(async (from) => {
      if (!this.holds(itemId)) return from;
      return this.intent.status === "playing" ? this.upNext.afterEnd(from) : null;
    });
  }

  private get place(): Place | null {
    return this.store.getState().place;
  }

  private holds(itemId: string): boolean {
    return this.place?.track.item.id === itemId;
  }

  private want(event: IntentEvent): void {
    const before = this.intent.status;
    this.intent = nextIntent(this.intent, event, this.ports.clock.now());
    if (!this.place && !this.moves.busy) this.intent = { status: "stopped" };
    const { status } = this.intent;
    this.moves.endSettling();
    // Starting to play hushes too: a preview may be speaking.
    if (status !== "playing" || before !== "playing") this.hush();
    if (status !== "playing") this.speaker.doubtVoices();
    if (status !== before) this.publish({ status });
    this.speakIfDue();
  }

  private speakIfDue(): void {
    const { place, title, intent, moves, speaker } = this;
    if (!place || intent.status !== "playing" || moves.holdsSpeech || speaker.reciting) return;
    this.title = undefined;
    if (place.track.extent.lastSpokenIndex !== null) {
      return speaker.recite({ place, title }, this.lockScreen.started);
    }
    this.ports.tell(messages.nothingToSpeak(place.track.item));
    this.onEnd(false);
  }

  private hush(): void {
    const sentence = this.speaker.silence();
    if (sentence) this.reach(sentence);
  }

  private seek(seek: Seek, shown: Place | null = this.place): void {
    if (!shown) return;
    const itemId = shown.track.item.id;
    const moveSaved = (): Promise<void> =>
      this.bookmark.moveSaved(itemId, seek, () => this.holds(itemId));
    if (!this.holds(itemId) && !this.moves.busy) return this.moves.addAside(moveSaved);
    // The moves ahead of this one may leave the item, or land on it.
    this.move(async (from) => {
      if (from && this.holds(itemId)) return { place: await seek(from.place) };
      await moveSaved();
      return from;
    });
  }

  private move(move: Move): void {
    this.hush();
    this.moves.add(move);
  }

  private arrive(destination: Destination | null): void {
    this.title = destination?.title;
    this.setPlace(destination?.place ?? null);
    if (!destination && !this.moves.busy) this.stop();
  }

  private reach(sentence: Sentence): void {
    const { place } = this;
    if (place && place.sentence.index !== sentence.index) this.setPlace({ ...place, sentence });
  }

  private setPlace(place: Place | null): void {
    const previous = this.place;
    // Saved even if it is the same, since finishing the item may have dropped it from storage.
    this.bookmark.move(previous, place);
    if (isSamePlace(previous, place)) return;
    const keepsTrack = previous && place && isSameTrack(previous.track, place.track);
    this.publish({ place: keepsTrack ? { ...place, track: previous.track } : place });
  }

  private publish(change: Partial<PlayerState>): void {
    this.store.setState(change);
    this.lockScreen.show(this.store.getState());
  }

  private giveUp(reason: string): void {
    this.pause();
    this.ports.tell(reason);
  }

  private onSentence(sentence: Sentence): void {
    this.reach(sentence);
    if (this.place) this.upNext.prepareNearEnd(this.place);
  }

  private onEnd(finished: boolean): void {
    if (finished && this.place) this.bookmark.finish(this.place.track.item.id);
    this.move((from) => this.upNext.afterEnd(from));
  }

  private onSessionEvent(event: SessionEvent): void {
    // No settling here: with the screen off, a timer must never stand between a press and speech.
    if (event.type === "skip") this.seek(this.seeker.skip(event.seconds));
    else if (event.type === "scrub") this.scrub(event.fraction);
    else this.want(event);
  }

  private onSettings(settings: Settings, previous: Settings): void {
    if (settings.defaultVariant !== previous.defaultVariant) this.upNext.forget();
    const newVoice = settings.voiceJa !== previous.voiceJa || settings.voiceEn !== previous.voiceEn;
    if (newVoice) this.speaker.doubtVoices();
    if (!newVoice && settings.rate === previous.rate) return;
    if (this.speaker.reciting) this.hush();
    this.lockScreen.show(this.store.getState());
    this.speakIfDue();
  }
}
