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

/** Soft hyphens, zero-width marks, and typesetters' notes in Japanese books. */
const NOT_TEXT = /[\u00ad\u200b\u2060\ufeff]|※?［＃[^［］]*］/g;
const UNTIDY_SPACE = /[^\S ]\s*| \s+/g;
const JAPANESE = /[\u3001-\u9fff\uff01-\uff9f]/;

/** Gathers pieces of text into lines, with white space collapsed as a browser shows it. */
export class LineWriter {
  private lines: Line[] = [];
  private text = "";
  private readings: Reading[] = [];
  private linkChars = 0;
  private furnitureChars = 0;
  private lastCharacter = "";
  /** The white space since the last word. */
  private gap = "";
  private breaks = 0;

  write(raw: string, setting: Setting, spoken?: string): void {
    const piece = raw.replace(NOT_TEXT, "");
    const words = piece.trim();
    const wordsStart = words === "" ? piece.length : piece.indexOf(words.charAt(0));
    this.gap += piece.slice(0, wordsStart);
    if (words === "") return;
    // After one <br>, a line that goes on in lower case was only wrapped.
    if (this.breaks > 1 || (this.breaks === 1 && !/^[a-z]/.test(words))) this.endLine();
    if (this.text !== "" && this.gap !== "")
      this.text += collapse(this.gap, this.lastCharacter, words.charAt(0));
    const shown = words.replace(UNTIDY_SPACE, (gap, at: number) =>
      collapse(gap, words.charAt(at - 1), words.charAt(at + gap.length)),
    );
    const start = this.text.length;
    if (spoken !== undefined) this.readings.push({ start, end: start + shown.length, spoken });
    if (setting.isLink) this.linkChars += shown.length;
    if (setting.isFurniture) this.furnitureChars += shown.length;
    this.text += shown;
    this.lastCharacter = words.slice(-1);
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
  return gap.includes("\n") && JAPANESE.test(before) && JAPANESE.test(after) ? "" : " ";
}
