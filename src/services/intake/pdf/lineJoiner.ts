import { WORD_ENDINGS } from "@/src/text/englishWords";
import { hasJapanese } from "@/src/text/language";

const WORD = "[a-zà-ÿ]+(?:-[a-zà-ÿ]+)*";
const WORDS = new RegExp(WORD, "g");
const FIRST_WORD = new RegExp(`^${WORD}`, "i");
const LAST_WORD = new RegExp(`(${WORD})[-\u00ad]?$`, "i");
const SOFT_HYPHEN = "\u00ad";
const HYPHENATED = /\S-$/;
const COMPOUND_START =
  /^(?:self|well|ill|non|half|cross|high|low|long|short|full|all|(?:twen|thir|for|fif|six|seven|eigh|nine)ty)$/;
const OPEN_ADDRESS = /(?:https?:|www\.)\S*[-/=_:]$/;
/** A shorter document can't show that it was set without hyphenation. */
const ENOUGH_LINES = 100;

/** The words on the two sides of a line break. */
function halvesOf(line: string, next: string): [string, string] {
  const lastWord = line.slice(Math.max(line.lastIndexOf(" "), line.length - 40) + 1);
  return [LAST_WORD.exec(lastWord)?.[1] ?? "", FIRST_WORD.exec(next)?.[0] ?? ""];
}

/** Tells the typesetter's hyphens from the writer's by how the document spells its words elsewhere. */
export class LineJoiner {
  private readonly words = new Set<string>();
  private readonly hyphenates: boolean;

  constructor(allLines: string[]) {
    for (const line of allLines) {
      // Those at the ends of a line may be halves.
      for (const word of line.toLowerCase().match(WORDS)?.slice(1, -1) ?? []) this.words.add(word);
    }
    this.hyphenates =
      allLines.length < ENOUGH_LINES ||
      allLines.some((line, i) => {
        if (!HYPHENATED.test(line.slice(-2))) return false;
        const [head, tail] = halvesOf(line, allLines[i + 1] ?? "");
        return head !== "" && tail !== "" && this.has(head + tail);
      });
  }

  join(lines: string[]): string {
    return lines
      .map((line, i) => this.runOn(line, lines[i + 1]))
      .join("")
      .replaceAll(SOFT_HYPHEN, "");
  }

  private has(word: string): boolean {
    return this.words.has(word.toLowerCase());
  }

  /** A line as it stands before the next: with a space, without one, or without its hyphen. */
  private runOn(line: string, next: string | undefined): string {
    if (next === undefined || hasJapanese(line.slice(-1) + next.charAt(0))) return line;
    if (OPEN_ADDRESS.test(line.slice(-200)) || /\S[—–]$/.test(line.slice(-2))) return line;
    const [head, tail] = halvesOf(line, next);
    // Not in "pre- and post-war".
    if (HYPHENATED.test(line.slice(-2)) && !/^(?:and|or) \S+-/.test(next)) {
      return this.isCompound(head, tail) ? line : line.slice(0, -1);
    }
    if (head === "" || !/^[a-z]/.test(tail)) return `${line} `;
    const isOneWord = line.endsWith(SOFT_HYPHEN)
      ? this.has(head + tail) || !this.has(head) || !this.has(tail)
      : this.has(head + tail) && !this.has(head) && !this.has(tail);
    return isOneWord ? line : `${line} `;
  }

  private isCompound(head: string, tail: string): boolean {
    if (head === "" || tail === "") return true;
    if (this.has(head + tail)) return false;
    if (this.has(`${head}-${tail}`) || head.length === 1 || (head + tail).includes("-"))
      return true;
    // "anti-American" and "PDF-based", but not "INTRO-DUCTION".
    if (/^[A-Z]/.test(tail) !== /[A-Z]$/.test(head)) return true;
    if (WORD_ENDINGS.has(tail) || tail.startsWith("light")) return false;
    if (COMPOUND_START.test(head.toLowerCase())) return true;
    const isWord = (word: string): boolean => word.length > 3 && this.has(word);
    return this.hyphenates ? isWord(head) && isWord(tail) : isWord(head) || isWord(tail);
  }
}
