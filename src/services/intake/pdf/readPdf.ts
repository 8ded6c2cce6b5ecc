import type { PDFDocumentProxy } from "unpdf/pdfjs";

import { UserError } from "@/src/data/userError";
import { throwIfCancelled } from "@/src/services/intake/cancellation";
import { isGarbled } from "@/src/services/intake/pdf/characters";
import type { Line } from "@/src/services/intake/pdf/line";
import { withoutMargins } from "@/src/services/intake/pdf/margins";
import { openDocument } from "@/src/services/intake/pdf/openDocument";
import { linesOf } from "@/src/services/intake/pdf/pageLines";
import { paragraphsOfLines } from "@/src/services/intake/pdf/paragraphs";
import { runsOf, type TextItem } from "@/src/services/intake/pdf/runs";
import { ScanError } from "@/src/services/intake/pdf/scanError";
import { isSpeakable } from "@/src/text/characters";
import { MAX_CHARS, tooLongError } from "@/src/text/limits";
import type { Paragraph } from "@/src/text/paragraph";

export interface PdfOptions {
  /** An abort rejects at the next pause, which is a few milliseconds away. */
  signal?: AbortSignal;
  onProgress?(page: number, pages: number): void;
}

export interface PdfText {
  title: string | null;
  paragraphs: Paragraph[];
}

/** Speech and touches wait no longer than this, and the rest of the step that is under way. */
const SLICE_MS = 30;
/** Heads and page numbers are still to go, so reading stops a little past the limit. */
const MAX_UNTRIMMED_CHARS = 1.2 * MAX_CHARS;
/** pdf.js may walk the whole list of pages to find each one. */
const MAX_PAGES = 2000;

/** pdf.js never leaves the thread by itself. Awaiting the result does, once a slice is used up. */
function pacer(signal?: AbortSignal): () => Promise<void> {
  let sliceStart = Date.now();
  return async () => {
    if (Date.now() - sliceStart >= SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve));
      sliceStart = Date.now();
    }
    throwIfCancelled(signal);
  };
}

/** Streams, so that even one endless page can be cancelled or refused. */
async function readItems(
  pdf: PDFDocumentProxy,
  pageNumber: number,
  pause: () => Promise<void>,
): Promise<TextItem[]> {
  const page = await pdf.getPage(pageNumber);
  const reader: ReadableStreamDefaultReader<{ items: TextItem[] }> = page
    .streamTextContent()
    .getReader();
  const items: TextItem[] = [];
  let chars = 0;
  try {
    for (;;) {
      await pause();
      const { done, value } = await reader.read();
      if (done) return items;
      for (const item of value.items) {
        items.push(item);
        chars += item.str.length;
      }
      if (chars > MAX_UNTRIMMED_CHARS) throw tooLongError();
    }
  } catch (error) {
    // A stream that is left unread would keep the document from closing.
    await reader.cancel(error);
    throw error;
  }
}

/** Templates and printer drivers leave stale titles, so one counts only if the text has it too. */
async function titleOf(pdf: PDFDocumentProxy, opening: Line[]): Promise<string | null> {
  // Damaged metadata costs only the title.
  const info = await pdf.getMetadata().then(
    ({ info }) => info,
    () => ({}),
  );
  const title = "Title" in info ? info.Title : null;
  if (typeof title !== "string" || !isSpeakable(title)) return null;
  const squeeze = (text: string): string => text.normalize("NFKC").replace(/\s/g, "").toLowerCase();
  const isShown = squeeze(opening.map(({ text }) => text).join("")).includes(squeeze(title));
  return isShown ? title.replace(/\s+/g, " ").trim() : null;
}

async function readText(pdf: PDFDocumentProxy, options: PdfOptions): Promise<PdfText> {
  if (pdf.numPages > MAX_PAGES)
    throw new UserError("This PDF has too many pages. The limit is 2,000.");
  const pause = pacer(options.signal);
  const pages: Line[][] = [];
  let chars = 0;
  // Above zero when more of the text is on garbled pages than on sound ones.
  let garble = 0;
  for (let number = 1; number <= pdf.numPages; number++) {
    const items = await readItems(pdf, number, pause);
    const raw = items.map(({ str }) => str).join("");
    garble += isGarbled(raw) ? raw.length : -raw.length;
    const lines = linesOf(runsOf(items), number);
    pages.push(lines);
    for (const { text } of lines) chars += text.length;
    if (chars > MAX_UNTRIMMED_CHARS) throw tooLongError();
    options.onProgress?.(number, pdf.numPages);
  }
  if (garble > 0) {
    throw new UserError(
      "This PDF's text is garbled, because its fonts don't name their characters.",
    );
  }

  const lines = withoutMargins(pages);
  if (!lines.some(({ text }) => isSpeakable(text))) throw new ScanError();
  return {
    title: await titleOf(pdf, pages.slice(0, 2).flat()),
    paragraphs: await paragraphsOfLines(lines, pause),
  };
}

/** Reads the text layer page by page. Rejects only with a UserError. */
export async function readPdf(bytes: Uint8Array, options: PdfOptions = {}): Promise<PdfText> {
  const task = openDocument(bytes);
  try {
    return await readText(await task.promise, options);
  } catch (error) {
    if (error instanceof UserError) throw error;
    if (error instanceof Error && error.name === "PasswordException") {
      throw new UserError("This PDF is locked with a password. Import a copy that has none.");
    }
    throw new UserError("This PDF is damaged and can't be read.");
  } finally {
    await task.destroy();
  }
}
