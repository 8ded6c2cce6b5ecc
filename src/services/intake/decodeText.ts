import {
  getBOMEncoding,
  labelToName,
  legacyHookDecode,
  TextDecoder,
} from "@exodus/bytes/encoding.js";
import { latin1fromString, latin1toString } from "@exodus/bytes/single-byte.js";
import sniffHtmlEncoding from "html-encoding-sniffer";

import { UserError } from "@/src/data/userError";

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

/** Words of plain ASCII read the same in every encoding, and would outvote a few Japanese ones. */
const PLAIN_WORDS = /(?<![^\t-\r ])[\t-\r -~]*(?![^\t-\r ])/g;
/** Enough that a stray control character stays too rare to make the text look binary. */
const MAX_BLANK = 200;
const SAMPLE_BYTES = 32_768;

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

/** The start of the text, with its plain words blanked out. */
function sampleOf(bytes: Uint8Array): Uint8Array {
  const telling = latin1toString(bytes)
    .replace(PLAIN_WORDS, ({ length }) => " ".repeat(Math.min(length, MAX_BLANK)))
    .slice(0, SAMPLE_BYTES);
  // An empty sample is UTF-8, which the detector says without unpacking its models. The line feeds
  // keep a text that opens with "BMW’s" from passing for a picture.
  return latin1fromString(telling.trim() && `\n\n${telling}`);
}

function detectEncoding(bytes: Uint8Array): string {
  // jschardet tries its candidates on the global decoder, and Expo's knows only UTF-8.
  globalThis.TextDecoder = TextDecoder;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a megabyte, loaded if needed
  const { chardet } = require("jschardet") as typeof import("jschardet");
  const { encoding } = chardet.detect(sampleOf(bytes), {
    includeEncodings: Object.keys(ENCODINGS),
    noMatchEncoding: "utf-8",
    compatNames: false,
  });
  const label = encoding === null ? undefined : ENCODINGS[encoding];
  if (label === undefined) throw new UserError("This is not a text file or a PDF.");
  return label;
}
