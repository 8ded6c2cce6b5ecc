import type { Place, Sentence, Track } from "@/src/data/model";
import type { PlayerLibrary } from "@/src/services/player/ports";

const PAGE = 48;
/** Minutes of speech, so that a long write ahead of our read delays no sentence. */
const LOW_WATER = 24;

/** The speakable sentences from a place on, read a page ahead of need. */
export class ReadAhead {
  /** Its first sentence is the one being spoken, or to be spoken next. */
  readonly sentences: Sentence[] = [];
  private readonly track: Track;
  private readonly lastIndex: number;
  private nextIndex: number;
  private reading = false;

  constructor(
    private readonly library: PlayerLibrary,
    { track, sentence }: Place,
  ) {
    this.track = track;
    this.lastIndex = track.extent.lastSpokenIndex ?? -1;
    if (sentence.spoken) this.sentences.push(sentence);
    // A place in an unspoken tail plays the last words, since only hearing those ends an item.
    this.nextIndex = sentence.index > this.lastIndex ? this.lastIndex : sentence.index + 1;
  }

  get exhausted(): boolean {
    return this.sentences.length === 0 && this.nextIndex > this.lastIndex;
  }

  get wantsPage(): boolean {
    return !this.reading && this.sentences.length < LOW_WATER && this.nextIndex <= this.lastIndex;
  }

  async readPage(): Promise<void> {
    this.reading = true;
    try {
      const page = await this.library.readSentences(this.track, this.nextIndex, PAGE);
      if (page.length === 0) throw new Error("The item has fewer sentences than its extent says.");
      this.nextIndex += page.length;
      this.sentences.push(...page.filter((sentence) => sentence.spoken));
    } finally {
      this.reading = false;
    }
  }
}
