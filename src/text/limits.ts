/** The longest text of one item, as stored: its paragraphs without mark-up, joined by "\n". */
export const MAX_CHARS = 500_000;

/** In UTF-16 code units. */
export const MAX_SENTENCE_CHARS = 300;
