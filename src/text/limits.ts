import { UserError } from "@/src/data/userError";

/** The longest text of one item, as stored: its paragraphs without mark-up, joined by "\n". */
export const MAX_CHARS = 500_000;

/** In UTF-16 code units. */
export const MAX_SENTENCE_CHARS = 300;

/** Even ruby on every word does not swell a text this much, so a longer one is refused unread. */
export const MAX_RAW_CHARS = 5 * MAX_CHARS;

/** Plain text is given a paragraph break at the next sentence end, so that it is read in steps. */
export const LONG_PARAGRAPH_CHARS = 10_000;

export function tooLongError(): UserError {
  return new UserError("This text is too long. The limit is 500,000 characters.");
}
