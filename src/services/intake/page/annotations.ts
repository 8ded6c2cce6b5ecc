import { type Tag, textOf } from "@/src/services/intake/page/tag";
import { isSpeakable } from "@/src/text/characters";

/** Shown text, and what the voice says instead, if that differs. */
export interface Annotated {
  shown: string;
  spoken?: string;
}

const NOTE_MARK =
  /^[[(（［]?((?:\d{1,3}(?: ?[,;–-] ?\d{1,3})*)|[a-z]|[ivx]{2,4}|[*†‡※]{1,3}|(?:(?:[Ff]oot)?note |注釈? ?|※|\*)\d{1,3})[\])）］]?$/;
/** A link to a heading itself, or back from a note. */
const JUMP_SIGN = /^[#¶§↩↑^]\ufe0e?$/;
const MAX_PARTS = 15;
const SUPERSCRIPT_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹";

/** What ruby, a note mark or an exponent stands for. Null for any other tag. */
export function annotationOf(tag: Tag): Annotated[] | null {
  if (tag.name === "ruby") return rubyOf(tag, [{ shown: "" }]).map(rubyPair);
  const isJump = tag.name === "a" && tag.attributes.href?.includes("#") === true;
  if ((tag.name !== "sup" && !isJump) || !isSmall(tag, 3)) return null;
  const raw = textOf(tag);
  const text = raw.trim();
  if (isJump && JUMP_SIGN.test(text)) return [];
  const label = NOTE_MARK.exec(text)?.[1];
  if (label !== undefined && isNoteMark(tag, text)) {
    // In square brackets, a mark cannot be taken for part of the word or number before it.
    return [{ shown: `[${label}]`, spoken: "" }, { shown: raw.slice(raw.trimEnd().length) }];
  }
  if (isJump || !/^[-−]?\d+$/.test(text)) return null;
  return [{ shown: raw.replace(/[-−\d]/g, (sign) => SUPERSCRIPT_DIGITS[Number(sign)] ?? "⁻") }];
}

/** "2" may be an exponent or a link to a section. Both at once, "[2]" and a raised "2)" are notes. */
function isNoteMark(tag: Tag, text: string): boolean {
  const { role = "", class: classes = "" } = tag.attributes;
  return (
    /^[[［※*†‡]/.test(text) ||
    (tag.name === "sup" && /\d[)）,–]/.test(text)) ||
    /noteref|footnote/.test(role + classes) ||
    contains(tag, tag.name === "sup" ? "a" : "sup")
  );
}

function isSmall({ children }: Tag, levels: number): boolean {
  return (
    levels > 0 &&
    children.length <= MAX_PARTS &&
    children.every((child) => typeof child === "string" || isSmall(child, levels - 1))
  );
}

function contains(tag: Tag, name: string): boolean {
  return tag.children.some(
    (child) => typeof child !== "string" && (child.name === name || contains(child, name)),
  );
}

/** Each rt reads the base before it. Where end tags are left out, an rt lies inside its rb. */
function rubyOf(tag: Tag, pairs: Annotated[]): Annotated[] {
  for (const child of tag.children) {
    const pair = pairs.at(-1) as Annotated;
    if (typeof child === "string") {
      if (child.trim() === "") continue;
      if (pair.spoken === undefined) pair.shown += child;
      else pairs.push({ shown: child });
    } else if (child.name === "rt") {
      pair.spoken = (pair.spoken ?? "") + textOf(child).trim();
    } else if (child.name === "ruby") {
      // The outer reading, or else the first of two, is the one that is said.
      pair.shown += textOf(child);
    } else if (child.name !== "rtc" || pair.spoken === undefined) {
      rubyOf(child, pairs);
    }
  }
  return pairs;
}

/** Ruby of dots only stresses a word. A rare character may be a picture, for which 〓 stands. */
function rubyPair({ shown, spoken = "" }: Annotated): Annotated {
  return isSpeakable(spoken) ? { shown: shown || "〓", spoken } : { shown };
}
