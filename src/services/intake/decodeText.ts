import {
  getBOMEncoding,
  labelToName,
  legacyHookDecode,
  TextDecoder,
} from "@exodus/bytes/encoding.js";
import sniffHtmlEncoding from "html-encoding-sniffer";

import { UserError } from "@/src/data/userError";
import { MAX_CHARS } from "@/src/text/limits";

/** Each encoding that Japanese and English text comes in: jschardet's name, then the decoder's. */
const ENCODINGS: Record<string, string> = {
  ascii: "utf-8",
  "utf-8": "utf-8",
  "utf-16-le": "utf-16le",
  "utf-16-be": "utf-16be",
  cp932: "shift_jis",
  euc_jis_2004: "euc-jp",
  iso2022_jp_2: "iso-2022-jp",
  cp1252: "windows-1252",
};

/** Decodes by the byte order mark, else by `charset`, else by what the bytes look like. */
export function decodeText(bytes: Uint8Array, charset = ""): string {
  return legacyHookDecode(
    bytes,
    getBOMEncoding(bytes) ?? labelToName(charset) ?? detectEncoding(bytes),
  );
}

/** A page may also name its encoding in a meta tag. */
export function decodePage(bytes: Uint8Array, charset?: string): string {
  return decodeText(
    bytes,
    sniffHtmlEncoding(bytes, { transportLayerEncodingLabel: charset, defaultEncoding: "" }),
  );
}

function detectEncoding(bytes: Uint8Array): string {
  // jschardet tries its candidates on the global decoder, and Expo's knows only UTF-8.
  globalThis.TextDecoder = TextDecoder;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a megabyte, loaded if needed
  const { chardet } = require("jschardet") as typeof import("jschardet");
  // Without these line feeds, a text that opens with "BMW" or "ID3" passes for a picture or a song.
  const sample = new Uint8Array(2 + Math.min(bytes.length, 2 * MAX_CHARS)).fill(0x0a, 0, 2);
  sample.set(bytes.subarray(0, sample.length - 2), 2);
  const { encoding } = chardet.detect(sample, {
    includeEncodings: Object.keys(ENCODINGS),
    noMatchEncoding: "utf-8",
    maxBytes: sample.length,
    compatNames: false,
  });
  const label = encoding === null ? undefined : ENCODINGS[encoding];
  if (label === undefined) throw new UserError("This is not a text file or a PDF.");
  return label;
}
