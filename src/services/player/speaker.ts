import type { Sentence, Voice } from "@/src/data/model";
import { messages, previewText } from "@/src/services/player/messages";
import type { Destination } from "@/src/services/player/places";
import type { PlayerPorts } from "@/src/services/player/ports";
import { Recital, type RecitalListener } from "@/src/services/player/recital";
import { UtteranceQueue } from "@/src/services/player/utteranceQueue";
import { VoiceCast } from "@/src/services/player/voiceCast";

/** The one user of the speech engine, so that a recital and a preview can never overlap. */
export class Speaker {
  private readonly queue: UtteranceQueue;
  private readonly cast: VoiceCast;
  private recital: Recital | null = null;

  constructor(
    private readonly ports: PlayerPorts,
    private readonly listener: RecitalListener,
  ) {
    this.queue = new UtteranceQueue(ports.engine, ports.clock);
    this.cast = new VoiceCast(ports);
  }

  get reciting(): boolean {
    return this.recital !== null;
  }

  recite(destination: Destination, sessionStarted: Promise<void>): void {
    this.silence();
    this.recital = new Recital(this.ports, this.queue, this.cast, this.listener, destination);
    this.recital.begin(sessionStarted);
  }

  preview(voice: Voice): void {
    this.silence();
    this.queue.push(
      { text: previewText[voice.language], voice, rate: this.ports.settings.getState().rate },
      { onFailed: () => this.ports.tell(messages.previewFailed) },
    );
  }

  /** Returns the sentence that the recital, if there was one, would resume at. */
  silence(): Sentence | undefined {
    const { recital } = this;
    this.recital = null;
    recital?.cancel();
    this.queue.clear();
    return recital?.resumeAt;
  }

  doubtVoices(): void {
    this.cast.doubt();
  }
}
