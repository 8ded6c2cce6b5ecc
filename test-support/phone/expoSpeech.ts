import { EventEmitter } from "node:events";

import { Platform } from "react-native";

import { EventLine } from "./eventLine";
import { nativePlayer } from "./trackPlayer";
import { NETWORK_VOICES, VOICES, type InstalledVoice } from "./voices";

const ios = Platform.OS === "ios";
const STOP_EVENTS = { done: "Done", error: "Error", stopped: "Stopped", none: null };

interface Options {
  voice: string;
  language: string;
  rate: number;
  useApplicationAudioSession?: boolean;
}

export interface NativeUtterance {
  id: string;
  text: string;
  voice: string;
  language: string;
  /** As the native module got it. */
  rate: number;
  inAppSession: boolean;
  /** False if iOS's silent switch would mute it. */
  audible: boolean;
  outcome: "queued" | "speaking" | "completed" | "cut" | "failed";
}

function usualBehaviour() {
  return {
    /** How the utterance that a stop cuts is reported. */
    stopReport: (ios ? "done" : "stopped") as keyof typeof STOP_EVENTS,
    /** Whether those that were only queued are reported likewise. */
    reportsQueued: !ios,
    /** While false, nothing starts and nothing is reported. `start()` starts one by hand. */
    starts: true,
    /** Every callback comes twice. */
    doubles: false,
    /** The promises of `stop` and `getVoices` never settle. */
    hangs: false,
  };
}

/** The ExpoSpeech native module, with our Kotlin patches, and the engine behind it. */
class FakeEngine {
  voices: InstalledVoice[] = [];
  behaviour = usualBehaviour();
  speaking: NativeUtterance | null = null;
  queued: NativeUtterance[] = [];
  /** All that has started, in order. Empty it in long runs. */
  heard: NativeUtterance[] = [];
  /** `hold()` makes callbacks late, and `release()` delivers them. */
  readonly events = new EventLine();
  readonly emitter = new EventEmitter();
  private hung: (() => void)[] = [];

  constructor() {
    this.reset();
  }

  reset() {
    this.voices = [...(ios ? [] : NETWORK_VOICES), ...Object.values(VOICES)];
    this.behaviour = usualBehaviour();
    this.speaking = null;
    this.queued = [];
    this.heard = [];
    this.events.reset();
    for (const answer of this.hung.splice(0)) answer();
  }

  removeVoice(identifier: string) {
    this.voices = this.voices.filter((voice) => voice.identifier !== identifier);
  }

  start() {
    if (this.speaking) return;
    this.speaking = this.queued.shift() ?? null;
    if (!this.speaking) return;
    this.speaking.outcome = "speaking";
    this.heard.push(this.speaking);
    this.emit("Started", this.speaking.id);
  }

  /** The utterance comes to its end, and the next starts. One that is never finished never ends. */
  finish({ reported = true } = {}) {
    this.end("completed", reported ? "Done" : null);
  }

  /** iOS has no error event: it cancels. */
  fail() {
    this.end("failed", ios ? "Stopped" : "Error");
  }

  async speak(id: string, text: string, options: Options) {
    const { voice, language, rate } = options;
    if (!this.onDeviceVoices().some(({ identifier }) => identifier === voice)) {
      if (ios) throw new Error(`Cannot find voice with identifier: ${voice}!`);
      return this.emit("Error", id);
    }
    const inAppSession = options.useApplicationAudioSession ?? true;
    const audible = !ios || !inAppSession || nativePlayer.hasPlaybackCategory;
    this.queued.push({ id, text, voice, language, rate, inAppSession, audible, outcome: "queued" });
    if (this.behaviour.starts) this.start();
  }

  async stop() {
    const dropped = this.queued.splice(0);
    const event = STOP_EVENTS[this.behaviour.stopReport];
    this.end("cut", event);
    if (this.behaviour.reportsQueued) for (const { id } of dropped) this.emit(event, id);
    await this.answer();
  }

  async getVoices() {
    await this.answer();
    return this.onDeviceVoices().map(({ identifier, name, language, quality }) => ({
      identifier,
      name: name ?? identifier,
      language,
      quality: quality ?? "Default",
    }));
  }

  private onDeviceVoices() {
    return this.voices.filter((voice) => !voice.network && !voice.notInstalled);
  }

  private async answer() {
    if (this.behaviour.hangs) await new Promise<void>((resolve) => this.hung.push(resolve));
  }

  private end(outcome: NativeUtterance["outcome"], event: string | null) {
    if (!this.speaking) return;
    this.speaking.outcome = outcome;
    this.emit(event, this.speaking.id);
    this.speaking = null;
    if (this.behaviour.starts) this.start();
  }

  private emit(event: string | null, id: string) {
    if (event === null) return;
    const deliver = () => this.emitter.emit(`Exponent.speaking${event}`, { id });
    this.events.post(deliver);
    if (this.behaviour.doubles) this.events.post(deliver);
  }
}

export const engine = new FakeEngine();

// jest.config.js puts this in the place of expo-speech's handle on its native module.
export default Object.assign(engine.emitter, {
  speak: (id: string, text: string, options: Options) => engine.speak(id, text, options),
  stop: () => engine.stop(),
  getVoices: () => engine.getVoices(),
});
