import { UserError } from "@/src/data/userError";
import type { Paragraph } from "@/src/text/paragraph";

import { openDocument } from "./openDocument";

export const MAX_PDF_BYTES = 100 * 1024 * 1024;

export interface PdfOptions {
  signal?: AbortSignal;
  onProgress?(page: number, pages: number): void;
}

export async function readPdf(
  bytes: Uint8Array,
  { signal, onProgress }: PdfOptions = {},
): Promise<{ title: string | null; paragraphs: Paragraph[] }> {
  const task = await openDocument(bytes);
  try {
    const pdf = await task.promise;
    const paragraphs: Paragraph[] = [];
    for (let number = 1; number <= pdf.numPages; number++) {
      if (signal?.aborted) throw new UserError("The import was cancelled.");
      const { items } = await (await pdf.getPage(number)).getTextContent();
      const text = items.map((item) => ("str" in item ? item.str + (item.hasEOL ? " " : "") : ""));
      if (text.join("").trim()) paragraphs.push({ text: text.join("").trim() });
      onProgress?.(number, pdf.numPages);
    }
    if (paragraphs.length === 0) throw new UserError("This PDF has no selectable text.");
    return { title: null, paragraphs };
  } catch (error) {
    if (error instanceof UserError) throw error;
    throw new UserError("This PDF is damaged or has a password.");
  } finally {
    await task.destroy();
  }
}
