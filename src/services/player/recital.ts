import type { Language, Sentence } from "@/src/data/model";
import { messageOf } from "@/src/data/userError";
import { messages } from "@/src/services/player/messages";
import type { Destination, SpokenTitle } from "@/src/services/player/places";
import type { PlayerPorts } from "@/src/services/player/ports";
import { ReadAhead } from "@/src/services/player/readAhead";
import type { UtteranceListener, UtteranceQueue } from "@/src/services/player/utteranceQueue";
import type { VoiceCast } from "@/src/services/player/voiceCast";
import { missingVoiceMessage } from "@/src/services/speech/voiceChoice";

/** The sentence being spoken and two more, so that the engine never waits for JavaScript. */
const QUEUE_DEPTH = 3;
const MAX_SKIPS_IN_A_ROW = 3;

export interface RecitalListener {
  onSentence(sentence: Sentence): void;
  /** `finished` is false if the last sentence had to be skipped. */
  onEnd(finished: boolean): void;
  onGiveUp(reason: string): void;
}

/** One unbroken run of speech through a track: keeps the engine fed, and deals with its failures. */
export class Recital {
  private readonly upcoming: ReadAhead;
  private title: SpokenTitle | undefined;
  /** How many of the upcoming sentences the engine holds. */
  private queued = 0;
  private state: "waiting" | "speaking" | "over" = "waiting";
  private heardAny = false;
  private retried: Sentence | undefined;
  /** The first sentence that was skipped since one was last heard. */
  private firstSkipped: Sentence | undefined;
  /** By voice, or a working one would hide that half of a mixed item is being lost. */
  private readonly skipsInARow: Record<Language, number> = { en: 0, ja: 0 };

  constructor(
    private readonly ports: PlayerPorts,
    private readonly queue: UtteranceQueue,
    private readonly cast: VoiceCast,
    private readonly listener: RecitalListener,
    destination: Destination,
  ) {
    this.upcoming = new ReadAhead(ports.library, destination.place);
    this.title = destination.title;
  }

  /** The first sentence not yet heard, so that a pause neither repeats nor loses one. */
  get resumeAt(): Sentence | undefined {
    return this.firstSkipped ?? this.upcoming.sentences[0];
  }

  begin(sessionStarted?: Promise<void>): void {
    this.state = "waiting";
    this.queued = 0;
    Promise.all([this.cast.ready(), sessionStarted]).then(
      () => {
        if (this.state === "over") return;
        this.state = "speaking";
        this.queueTitle();
        this.feed();
      },
      (error: unknown) => this.giveUp(messageOf(error, messages.engineFailing)),
    );
  }

  cancel(): void {
    this.state = "over";
  }

  private say({ spoken, language }: SpokenTitle, listener: UtteranceListener): boolean {
    const voice = this.cast.voiceFor(language);
    const { rate } = this.ports.settings.getState();
    if (voice) this.queue.push({ text: spoken, voice, rate }, listener);
    return voice !== null;
  }

  private queueTitle(): void {
    if (this.title) this.say(this.title, { onFailed: () => this.recover() });
    this.title = undefined;
  }

  private feed(): void {
    if (this.state !== "speaking") return;
    for (const sentence of this.upcoming.sentences.slice(this.queued, QUEUE_DEPTH)) {
      const hasVoice = this.say(sentence, {
        onStarted: () => this.listener.onSentence(sentence),
        onDone: () => this.onDone(sentence),
        onFailed: () => this.onFailed(sentence),
      });
      if (!hasVoice && this.queued === 0)
        return this.giveUp(missingVoiceMessage(sentence.language));
      if (!hasVoice) break;
      this.queued += 1;
    }
    if (!this.upcoming.wantsPage) return;
    this.upcoming.readPage().then(
      () => this.feed(),
      (error: unknown) => {
        // While sentences remain, the end of each one tries the read again.
        if (this.queued === 0) this.giveUp(messageOf(error, messages.readFailed));
      },
    );
  }

  private onDone({ language }: Sentence): void {
    this.upcoming.sentences.shift();
    this.queued -= 1;
    this.heardAny = true;
    this.skipsInARow[language] = 0;
    this.tellSkipped();
    if (this.upcoming.exhausted) this.listener.onEnd(true);
    else this.feed();
  }

  private onFailed(sentence: Sentence): void {
    if (this.retried !== sentence) {
      this.retried = sentence;
      return this.recover();
    }
    this.upcoming.sentences.shift();
    this.firstSkipped ??= sentence;
    const skips = ++this.skipsInARow[sentence.language];
    const { exhausted } = this.upcoming;
    if (skips >= MAX_SKIPS_IN_A_ROW || (exhausted && !this.heardAny)) {
      return this.giveUp(messages.engineFailing);
    }
    if (!exhausted) return this.recover();
    this.tellSkipped();
    this.listener.onEnd(false);
  }

  /** The usual cause of a failure is a voice that has been removed. */
  private recover(): void {
    this.cast.doubt();
    this.begin();
  }

  private tellSkipped(): void {
    if (this.firstSkipped) this.ports.tell(messages.sentenceSkipped);
    this.firstSkipped = undefined;
  }

  private giveUp(reason: string): void {
    if (this.state !== "over") this.listener.onGiveUp(reason);
  }
}
