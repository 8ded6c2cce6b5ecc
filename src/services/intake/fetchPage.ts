import { UserError } from "@/src/data/userError";
import {
  type DocumentKind,
  type RawDocument,
  rawDocument,
  refuseIfTooLarge,
} from "@/src/services/intake/rawDocument";
import { requestRules } from "@/src/services/intake/requestRules";

const TIME_LIMIT_SECONDS = 20;

/** No whole answer came, so trying again later may work. */
export class SiteUnreachable extends UserError {}

/** The app's only request: one GET, with no cookies or referrer, and kept in no cache. */
export async function fetchPage(url: string): Promise<RawDocument> {
  const request = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  // A race, because on iOS a body that failed before its first read never settles, even if aborted.
  const timeLimit = new Promise<never>((_, reject) => {
    const message = `The site did not send the page within ${TIME_LIMIT_SECONDS} seconds.`;
    timer = setTimeout(() => reject(new SiteUnreachable(message)), TIME_LIMIT_SECONDS * 1000);
  });
  try {
    return await Promise.race([download(url, request.signal), timeLimit]);
  } catch (error) {
    request.abort();
    throw error instanceof UserError
      ? error
      : new SiteUnreachable(requestRules.noConnectionMessage);
  } finally {
    clearTimeout(timer);
  }
}

async function download(url: string, signal: AbortSignal): Promise<RawDocument> {
  const response = await fetch(url, {
    signal,
    credentials: "omit",
    cache: "no-store",
    referrerPolicy: "no-referrer",
    headers: { Accept: "text/html,application/xhtml+xml,*/*;q=0.8", ...requestRules.headers },
  });
  if (!response.ok) throw new UserError(describeStatus(response.status));
  const contentType = response.headers.get("Content-Type") ?? "";
  const { kind, sizeLimitOf } = expectationsOf(contentType);
  refuseIfTooLarge(sizeLimitOf, Number(response.headers.get("Content-Length")));
  const bytes = await readBody(response, sizeLimitOf);
  return rawDocument(kind, bytes, /charset\s*=\s*["']?([\w.:-]+)/i.exec(contentType)?.[1]);
}

function describeStatus(status: number): string {
  if (status === 404 || status === 410) return `The page was not found (error ${status}).`;
  if (status >= 500) return `The site has a problem (error ${status}). Try again later.`;
  return `The site refused to send this page (error ${status}). Try pasting its text.`;
}

function expectationsOf(contentType: string): { kind: DocumentKind; sizeLimitOf: DocumentKind } {
  const [type = ""] = contentType.toLowerCase().split(";");
  if (/^$|html|[/]xml/.test(type)) return { kind: "web", sizeLimitOf: "web" };
  if (type.includes("pdf")) return { kind: "pdf", sizeLimitOf: "pdf" };
  if (type.startsWith("text/")) return { kind: "txt", sizeLimitOf: "txt" };
  // A nameless download is text unless its bytes turn out to be a PDF.
  if (/octet-stream|download/.test(type)) return { kind: "txt", sizeLimitOf: "pdf" };
  throw new UserError("This link is not a page, a PDF or a text file.");
}

/** Counts as it reads: Content-Length may be missing, or give the compressed size. */
async function readBody(response: Response, sizeLimitOf: DocumentKind): Promise<Uint8Array> {
  const chunks: { offset: number; data: Uint8Array }[] = [];
  let size = 0;
  const reader = response.body?.getReader();
  for (let chunk = await reader?.read(); chunk?.done === false; chunk = await reader?.read()) {
    chunks.push({ offset: size, data: chunk.value });
    size += chunk.value.length;
    refuseIfTooLarge(sizeLimitOf, size);
  }
  const bytes = new Uint8Array(size);
  for (const { offset, data } of chunks) bytes.set(data, offset);
  return bytes;
}
