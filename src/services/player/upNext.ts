import type { Place, Sentence } from "@/src/data/model";
import type { PlayerLibrary } from "@/src/services/player/ports";
import { sentencesOf } from "@/src/text/sentences";

export type SpokenTitle = Pick<Sentence, "spoken" | "language">;

export interface Destination {
  place: Place;
  /** Said before the text. */
  title?: SpokenTitle;
}

/** Enough to hold any title. */
const OPENING_SENTENCES = 8;

function lettersOf(text: string): string {
  return text.replace(/[^\p{L}\p{N}]/gu, "").toLowerCase();
}

function titleToSay(title: string, opening: Sentence[]): SpokenTitle | undefined {
  const openingText = opening.map((sentence) => sentence.text).join("");
  if (lettersOf(openingText).startsWith(lettersOf(title))) return undefined;
  const parts = [...sentencesOf([{ text: title }])];
  const spoken = parts.map((part) => part.spoken).join(" ");
  const language = parts.some((part) => part.language === "ja") ? "ja" : "en";
  return spoken.trim() ? { spoken, language } : undefined;
}

/** The item that follows the current one, found ahead of time so that no silence falls between. */
export class UpNext {
  private prepared: { afterItemId: string; found: Promise<Destination | null> } | null = null;

  constructor(private readonly library: PlayerLibrary) {}

  prepare(afterItemId: string): void {
    if (this.prepared?.afterItemId === afterItemId) return;
    // `take` looks again after a miss, and it is there that a failure is reported.
    this.prepared = { afterItemId, found: this.find(afterItemId).catch(() => null) };
  }

  /** The queue has changed. */
  forget(): void {
    this.prepared = null;
  }

  async take(afterItemId: string): Promise<Destination | null> {
    const { prepared } = this;
    const found = prepared?.afterItemId === afterItemId ? await prepared.found : null;
    const stillHolds = found && this.prepared === prepared;
    this.forget();
    return stillHolds ? found : this.find(afterItemId);
  }

  private async find(afterItemId: string): Promise<Destination | null> {
    await this.library.takeInbox();
    const itemId = await this.library.nextUnreadId(afterItemId);
    if (itemId === null) return null;
    const place = await this.library.loadPlace(itemId);
    // It was deleted between the two reads.
    if (!place) return this.find(itemId);
    const { track, sentence } = place;
    const opening = await this.library.readSentences(track, sentence.index, OPENING_SENTENCES);
    return { place, title: titleToSay(track.item.title, opening) };
  }
}
