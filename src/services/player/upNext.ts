import type { Item, Place, Sentence } from "@/src/data/model";
import { messageOf } from "@/src/data/userError";
import { messages } from "@/src/services/player/messages";
import type { Destination, SpokenTitle } from "@/src/services/player/places";
import type { PlayerPorts } from "@/src/services/player/ports";
import { sentencesOf } from "@/src/text/sentences";
import { secondsToTicks } from "@/src/text/timeline";

const PREPARE_SECONDS = 60;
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

  constructor(private readonly ports: PlayerPorts) {}

  prepareNearEnd({ track: { item, extent }, sentence }: Place): void {
    const { rate } = this.ports.settings.getState();
    const nearEnd = extent.ticks - sentence.tickEnd < secondsToTicks(PREPARE_SECONDS, rate);
    if (!nearEnd || this.prepared?.afterItemId === item.id) return;
    // `take` looks again after a miss, and it is there that a failure is reported.
    this.prepared = { afterItemId: item.id, found: this.find(item).catch(() => null) };
  }

  /** The queue has changed. */
  forget(): void {
    this.prepared = null;
  }

  async take(from: Destination | null): Promise<Destination | null> {
    if (!from) return null;
    const { item } = from.place.track;
    const { prepared } = this;
    const found = prepared?.afterItemId === item.id ? await prepared.found : null;
    const stillHolds = found && this.prepared === prepared;
    this.forget();
    const next = stillHolds ? found : await this.find(item);
    if (!next) this.ports.tell(messages.caughtUp);
    return next;
  }

  /** For an item that has ended or was deleted. Never rejects, since there is no staying in it. */
  async afterEnd(from: Destination | null): Promise<Destination | null> {
    try {
      return this.ports.settings.getState().autoContinue ? await this.take(from) : null;
    } catch (error) {
      this.ports.tell(messageOf(error, messages.readFailed));
      return null;
    }
  }

  private async find(after: Item): Promise<Destination | null> {
    const { library } = this.ports;
    await library.takeInbox();
    const itemId = await library.nextUnreadId(after.id, after.queueOrder);
    if (itemId === null) return null;
    const place = await library.loadPlace(itemId);
    // It was deleted between the two reads.
    if (!place) return this.find({ ...after, id: itemId });
    const { track, sentence } = place;
    const opening = await library.readSentences(track, sentence.index, OPENING_SENTENCES);
    return { place, title: titleToSay(track.item.title, opening) };
  }
}
