import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import type { Place, Sentence, Settings, Variant, Voice } from "@/src/data/model";
import { messageOf } from "@/src/data/userError";
import { Bookmark } from "@/src/services/player/bookmark";
import { nextIntent, type Intent, type IntentEvent } from "@/src/services/player/intent";
import { LockScreen } from "@/src/services/player/lockScreen";
import { messages } from "@/src/services/player/messages";
import { isSamePlace, isSameTrack } from "@/src/services/player/places";
import type { PlayerState } from "@/src/services/player/playerState";
import type { PlayerPorts } from "@/src/services/player/ports";
import { Seeker, type Seek } from "@/src/services/player/seeker";
import { Speaker } from "@/src/services/player/speaker";
import { UpNext, type Destination, type SpokenTitle } from "@/src/services/player/upNext";
import type { SessionEvent } from "@/src/services/session/mediaSession";
import { secondsToTicks } from "@/src/text/timeline";

/** How long a skip on screen waits for another before it speaks. */
const SKIP_SETTLE_MS = 300;
const PREPARE_NEXT_SECONDS = 60;

/** Finds where to go. Null is nowhere: playback stops. */
type Move = (from: Place | null) => Promise<Destination | null>;

/**
 * Commands change the listener's intent at once, and move the place as fast as storage answers.
 * Speech follows from the two: it runs while the intent is to play and no move is under way.
 */
export class Player {
  readonly store = createStore<PlayerState>(() => ({ status: "stopped", place: null }));
  private intent: Intent = { status: "stopped" };
  private title: SpokenTitle | undefined;
  private readonly inTurn = pLimit(1);
  private readonly movesUnderWay = new Set<Move>();
  private cancelSettling: (() => void) | null = null;

  private readonly speaker: Speaker;
  private readonly seeker: Seeker;
  private readonly upNext: UpNext;
  private readonly bookmark: Bookmark;
  private readonly lockScreen: LockScreen;

  constructor(private readonly ports: PlayerPorts) {
    this.speaker = new Speaker(ports, {
      onSentence: (sentence) => this.onSentence(sentence),
      onEnd: (finished) => this.onEnd(finished),
      onGiveUp: (reason) => this.giveUp(reason),
    });
    this.seeker = new Seeker(ports);
    this.upNext = new UpNext(ports.library);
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
    if (itemId !== this.itemId || this.movesUnderWay.size > 0) {
      this.move(async () => this.destinationAt(await this.ports.library.loadPlace(itemId)));
    }
    this.play();
  }

  playFrom(place: Place): void {
    this.speaker.silence();
    this.movesUnderWay.clear();
    this.endSettling();
    this.arrive({ place });
    this.play();
  }

  skip(seconds: number, from?: Place): void {
    if (!this.seek(this.seeker.skip(seconds), from)) return;
    this.endSettling();
    this.cancelSettling = this.ports.clock.after(SKIP_SETTLE_MS, () => {
      this.endSettling();
      this.speakIfDue();
    });
  }

  scrub(fraction: number, from?: Place): void {
    this.seek(this.seeker.scrub(fraction), from);
  }

  switchVariant(variant: Variant, from?: Place): void {
    this.seek(this.seeker.switchVariant(variant), from);
  }

  nextItem(): void {
    this.move((from) => this.following(from));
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
    if (itemId !== this.itemId && this.movesUnderWay.size === 0) return;
    this.move(async (from) => {
      if (from?.track.item.id !== itemId) return from && { place: from, title: this.title };
      return this.intent.status === "playing" ? this.afterEnd(from) : null;
    });
  }

  private get place(): Place | null {
    return this.store.getState().place;
  }

  private get itemId(): string | undefined {
    return this.place?.track.item.id;
  }

  private want(event: IntentEvent): void {
    const before = this.intent.status;
    this.intent = nextIntent(this.intent, event, this.ports.clock.now());
    if (!this.place && this.movesUnderWay.size === 0) this.intent = { status: "stopped" };
    const { status } = this.intent;
    if (status !== "playing") {
      this.hush();
      this.endSettling();
      this.speaker.doubtVoices();
    }
    if (status !== before) this.publish({ status });
    this.speakIfDue();
  }

  private speakIfDue(): void {
    const { place, title } = this;
    const held = this.movesUnderWay.size > 0 || this.cancelSettling !== null;
    if (!place || this.intent.status !== "playing" || held || this.speaker.reciting) return;
    this.title = undefined;
    if (place.track.extent.lastSpokenIndex !== null) {
      return this.speaker.recite({ place, title }, this.lockScreen.started);
    }
    this.ports.tell(messages.nothingToSpeak(place.track.item));
    this.onEnd(false);
  }

  private hush(): void {
    const sentence = this.speaker.silence();
    if (sentence && this.place) this.setPlace({ track: this.place.track, sentence });
  }

  private endSettling(): void {
    this.cancelSettling?.();
    this.cancelSettling = null;
  }

  /** Returns whether it moves the player, and not just the saved place of some other item. */
  private seek(seek: Seek, from?: Place): boolean {
    const itemId = from?.track.item.id ?? this.itemId;
    if (itemId === this.itemId) {
      this.move(async (place) => this.destinationAt(place && (await seek(place))));
    } else if (itemId !== undefined) {
      void this.inTurn(() => this.bookmark.moveSaved(itemId, seek));
    }
    return itemId === this.itemId;
  }

  private move(move: Move): void {
    this.hush();
    this.movesUnderWay.add(move);
    void this.inTurn(async () => {
      if (!this.movesUnderWay.has(move)) return;
      try {
        const destination = await move(this.place);
        if (this.movesUnderWay.delete(move)) this.arrive(destination);
      } catch (error) {
        if (this.movesUnderWay.delete(move)) this.giveUp(messageOf(error, messages.readFailed));
      }
      this.speakIfDue();
    });
  }

  private destinationAt(place: Place | null): Destination | null {
    return place && { place };
  }

  private arrive(destination: Destination | null): void {
    this.title = destination?.title;
    this.setPlace(destination?.place ?? null);
    if (!destination && this.movesUnderWay.size === 0) this.stop();
  }

  private setPlace(place: Place | null): void {
    const previous = this.place;
    if (isSamePlace(previous, place)) return;
    const keepsTrack = previous && place && isSameTrack(previous.track, place.track);
    this.bookmark.move(previous, place);
    this.publish({ place: keepsTrack ? { ...place, track: previous.track } : place });
  }

  private publish(change: Partial<PlayerState>): void {
    this.store.setState(change);
    this.lockScreen.show(this.store.getState());
  }

  private async following(from: Place | null): Promise<Destination | null> {
    const next = from && (await this.upNext.take(from.track.item.id));
    if (from && !next) this.ports.tell(messages.caughtUp);
    return next;
  }

  private async afterEnd(from: Place | null): Promise<Destination | null> {
    return this.ports.settings.getState().autoContinue ? this.following(from) : null;
  }

  private giveUp(reason: string): void {
    this.pause();
    this.ports.tell(reason);
  }

  private onSentence(sentence: Sentence): void {
    if (!this.place) return;
    const { track } = this.place;
    this.setPlace({ track, sentence });
    const { rate } = this.ports.settings.getState();
    const nearEnd =
      track.extent.ticks - sentence.tickEnd < secondsToTicks(PREPARE_NEXT_SECONDS, rate);
    if (nearEnd) this.upNext.prepare(track.item.id);
  }

  private onEnd(finished: boolean): void {
    if (finished && this.itemId !== undefined) this.bookmark.finish(this.itemId);
    this.move((from) => this.afterEnd(from));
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
    this.publish({});
    this.speakIfDue();
  }
}
