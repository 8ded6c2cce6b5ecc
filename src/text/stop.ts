/** Marks that may end a sentence, with what stands around them. */
export interface Stop {
  /** The sentence so far. */
  before: string;
  /** A run such as ".", "?!", ". . ." or "……。". */
  marks: string;
  /** Closing quotes and brackets that follow the marks. */
  closers: string;
  /** The start of what follows; never empty. */
  after: string;
}
