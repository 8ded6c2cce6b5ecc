import { withoutEditorsNotes } from "@/src/text/aozora";
import { startsLowercase, withoutInvisibles } from "@/src/text/characters";
import { endsInDanglingWord } from "@/src/text/englishWords";
import { hasJapanese } from "@/src/text/language";
import type { Paragraph, Reading } from "@/src/text/paragraph";

/** A paragraph of a page, with how much of it is in links and in tags that look like furniture. */
export interface Line {
  paragraph: Paragraph;
  linkChars: number;
  furnitureChars: number;
}

/** What the tags around a piece of text make of it. */
export interface Setting {
  isLink: boolean;
  isFurniture: boolean;
}

const MAX_ITEM_CHARS = 15;
const UNTIDY_SPACE = /[^\S ]\s*| \s+/g;

/** Gathers pieces of text into lines, with white space collapsed as a browser shows it. */
export class LineWriter {
  private lines: Line[] = [];
  private text = "";
  private readings: Reading[] = [];
  private linkChars = 0;
  private furnitureChars = 0;
  private lastWords = "";
  /** The white space since the last word. */
  private gap = "";
  private breaks = 0;

  write(raw: string, setting: Setting, spoken?: string): void {
    const piece = withoutEditorsNotes(withoutInvisibles(raw));
    const words = piece.trim();
    const wordsStart = words === "" ? piece.length : piece.indexOf(words.charAt(0));
    this.gap += piece.slice(0, wordsStart);
    if (words === "") return;
    if (this.breaks > 0 && !this.wasOnlyWrapped(words)) this.endLine();
    if (this.text !== "" && this.gap !== "")
      this.text += collapse(this.gap, this.lastWords.slice(-1), words.charAt(0));
    const shown = words.replace(UNTIDY_SPACE, (gap, at: number) =>
      collapse(gap, words.charAt(at - 1), words.charAt(at + gap.length)),
    );
    const start = this.text.length;
    if (spoken !== undefined) this.readings.push({ start, end: start + shown.length, spoken });
    if (setting.isLink) this.linkChars += shown.length;
    if (setting.isFurniture) this.furnitureChars += shown.length;
    this.text += shown;
    this.lastWords = words;
    this.gap = piece.slice(wordsStart + words.length);
    this.breaks = 0;
  }

  lineBreak(): void {
    this.gap += " ";
    this.breaks++;
  }

  /** Hands over the lines written since the last call. */
  take(): Line[] {
    this.endLine();
    return this.lines.splice(0);
  }

  private wasOnlyWrapped(nextWords: string): boolean {
    if (this.breaks > 1) return false;
    // Small letters go on from a phrase. After a word or two, they start the next of a list.
    return (
      endsInDanglingWord(this.lastWords) ||
      (this.text.length > MAX_ITEM_CHARS && startsLowercase(nextWords))
    );
  }

  private endLine(): void {
    const { text, readings, linkChars, furnitureChars } = this;
    if (text === "") return;
    const paragraph = readings.length > 0 ? { text, readings } : { text };
    this.lines.push({ paragraph, linkChars, furnitureChars });
    this.text = "";
    this.readings = [];
    this.linkChars = this.furnitureChars = 0;
  }
}

/** Japanese has no spaces, so a wrap in the page's source leaves none. */
function collapse(gap: string, before: string, after: string): string {
  return gap.includes("\n") && hasJapanese(before) && hasJapanese(after) ? "" : " ";
}
