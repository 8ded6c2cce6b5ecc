import { type Tag, textOf } from "@/src/services/intake/page/tag";

/** Shown text, and what the voice says instead, if that differs. */
export interface Annotated {
  shown: string;
  spoken?: string;
}

const NOTE_MARK =
  /^[[(（［]?((?:\d{1,3}(?:[,–-] ?\d{1,3})*)|[a-z*†‡]|(?:note |注釈? ?|※|\*)\d{1,3})[\])）］]?$/;
const SUPERSCRIPT_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹";

/** What ruby, a note mark or an exponent stands for. Null for any other tag. */
export function annotationOf(tag: Tag): Annotated[] | null {
  if (tag.name === "ruby") return rubyOf(tag, [{ shown: "" }]).map(withoutEmphasisDots);
  const isJump = tag.name === "a" && tag.attributes.href?.includes("#") === true;
  if ((tag.name !== "sup" && !isJump) || !isSmall(tag, 3)) return null;
  const raw = textOf(tag);
  const text = raw.trim();
  const label = NOTE_MARK.exec(text)?.[1];
  if (label !== undefined && isNoteMark(tag, text)) {
    // In square brackets, a mark cannot be taken for part of the word or number before it.
    return [{ shown: `[${label}]`, spoken: "" }, { shown: raw.slice(raw.trimEnd().length) }];
  }
  if (isJump || !/^[-−]?\d+$/.test(text)) return null;
  return [{ shown: raw.replace(/[-−\d]/g, (sign) => SUPERSCRIPT_DIGITS[Number(sign)] ?? "⁻") }];
}

/** "2" alone may be an exponent or a link to a section; both at once, or in brackets, it is a note. */
function isNoteMark(tag: Tag, text: string): boolean {
  const { role = "", class: classes = "" } = tag.attributes;
  return (
    /^[[［※*†‡]/.test(text) ||
    /noteref|footnote/.test(role + classes) ||
    contains(tag, tag.name === "sup" ? "a" : "sup")
  );
}

function isSmall({ children }: Tag, levels: number): boolean {
  return (
    levels > 0 &&
    children.length <= 5 &&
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
    } else {
      rubyOf(child, pairs);
    }
  }
  return pairs;
}

/** Ruby of dots only stresses a word. */
function withoutEmphasisDots({ shown, spoken = "" }: Annotated): Annotated {
  return /[\p{L}\p{N}]/u.test(spoken) ? { shown, spoken } : { shown };
}
