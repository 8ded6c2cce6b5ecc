import type { Clock } from "@/src/services/player/ports";
import type { SpeechEngine, Utterance, UtteranceEvent } from "@/src/services/speech/speechEngine";

/** Told once each, in the queue's order. After `onFailed` the queue is empty and silent. */
export interface UtteranceListener {
  onStarted?(): void;
  onDone?(): void;
  onFailed(): void;
}

interface Entry {
  utterance: Utterance;
  listener: UtteranceListener;
  state: "queued" | "started" | "failed";
}

const START_LIMIT_MS = 5000;
const LETTER_LIMIT_MS = 200;
/** A digit, a kanji or a symbol can be a whole word. */
const OTHER_LIMIT_MS = 700;

/** Far longer than any voice needs. Speed shortens nothing, because engines cap it unseen. */
function endLimit({ text, rate }: Utterance): number {
  const others = text.replace(/[a-z ]/g, "").length;
  const limit = (text.length - others) * LETTER_LIMIT_MS + others * OTHER_LIMIT_MS;
  return START_LIMIT_MS + limit / Math.min(rate, 1);
}

/** Mirrors the engine's queue, and turns its unreliable callbacks into reliable ones. */
export class UtteranceQueue {
  private entries: Entry[] = [];
  private cancelWatchdog?: () => void;

  constructor(
    private readonly engine: SpeechEngine,
    private readonly clock: Clock,
  ) {}

  push(utterance: Utterance, listener: UtteranceListener): void {
    const entry: Entry = { utterance, listener, state: "queued" };
    if (this.entries.push(entry) === 1) this.watchHead();
    this.engine.speak(utterance, (event) => this.handle(entry, event));
  }

  clear(): void {
    if (this.entries.length === 0) return;
    this.entries = [];
    this.watchHead();
    this.engine.stop();
  }

  /** The stale-callback guard: an event counts only for its own entry, and only while that is queued. */
  private handle(entry: Entry, event: UtteranceEvent): void {
    if (event === "failed") {
      // Android synthesises ahead, so a later utterance can fail while this one is still heard.
      entry.state = "failed";
      if (this.entries[0] === entry) this.failHead();
      return;
    }
    this.catchUpTo(entry);
    if (this.entries[0] === entry && entry.state === "queued") {
      entry.state = "started";
      this.watchHead();
      entry.listener.onStarted?.();
    }
    if (this.entries[0] === entry && event === "done") this.endHead();
  }

  /** The engine has reached `entry`. Those before it ended untold, or were dropped unspoken. */
  private catchUpTo(entry: Entry): void {
    while (this.entries.indexOf(entry) > 0) {
      if (this.entries[0]?.state === "started") this.endHead();
      else this.failHead();
    }
  }

  private endHead(): void {
    const ended = this.entries.shift();
    this.watchHead();
    ended?.listener.onDone?.();
    if (this.entries[0]?.state === "failed") this.failHead();
  }

  private failHead(): void {
    const [failed] = this.entries;
    this.clear();
    failed?.listener.onFailed();
  }

  private watchHead(): void {
    this.cancelWatchdog?.();
    const [head] = this.entries;
    if (!head) return;
    const limit = head.state === "started" ? endLimit(head.utterance) : START_LIMIT_MS;
    this.cancelWatchdog = this.clock.after(limit, () => this.failHead());
  }
}
