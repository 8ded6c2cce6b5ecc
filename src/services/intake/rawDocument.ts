import type { SourceType } from "@/src/data/model";
import { UserError } from "@/src/data/userError";

export type DocumentKind = Exclude<SourceType, "paste">;

/** A file or a download, not yet read. */
export interface RawDocument {
  kind: DocumentKind;
  bytes: Uint8Array;
  /** The encoding that the server named. */
  charset?: string;
}

const MEGABYTE = 1024 * 1024;
const SIZE_LIMITS: Record<DocumentKind, { noun: string; megabytes: number }> = {
  web: { noun: "page", megabytes: 10 },
  txt: { noun: "text file", megabytes: 10 },
  pdf: { noun: "PDF", megabytes: 100 },
};

export function refuseIfTooLarge(kind: DocumentKind, byteCount: number): void {
  const { noun, megabytes } = SIZE_LIMITS[kind];
  if (byteCount > megabytes * MEGABYTE) {
    throw new UserError(`This ${noun} is too large. The limit is ${megabytes} MB.`);
  }
}

/** Names and servers mislabel PDFs, so a PDF's first bytes outrank the kind that was claimed. */
export function rawDocument(
  claimed: DocumentKind,
  bytes: Uint8Array,
  charset?: string,
): RawDocument {
  const kind = String.fromCharCode(...bytes.subarray(0, 5)) === "%PDF-" ? "pdf" : claimed;
  refuseIfTooLarge(kind, bytes.length);
  return { kind, bytes, charset };
}

export function kindOfFile(fileName: string, mimeType?: string): DocumentKind {
  if (mimeType === "application/pdf" || /\.pdf$/i.test(fileName)) return "pdf";
  return /\.x?html?$/i.test(fileName) ? "web" : "txt";
}

export function titleOfFile(fileName: string): string {
  return fileName.replace(/\.(txt|pdf|x?html?)$/i, "").trim() || fileName;
}
