// Rewrites the app's copy of Adobe's Japanese CMaps from the pdf.js release that unpdf is built on.
// Run it after changing unpdf's version: node scripts/bundle-cmaps.mjs
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { version } from "unpdf/pdfjs";

const JAPANESE =
  /^(Adobe-Japan1|UniJIS|78|83pv|90|Add|EUC|Ext|NWP|RKSJ|[HV]\.|Hankaku|Hiragana|Katakana|Roman|WP-)/;
const target = new URL("../src/services/intake/pdf/cmaps/", import.meta.url);

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), "cmaps-"));
execFileSync("npm", ["pack", "--silent", `pdfjs-dist@${version}`], { cwd: scratch });
execFileSync("tar", ["xzf", `pdfjs-dist-${version}.tgz`, "package/cmaps"], { cwd: scratch });

const source = path.join(scratch, "package/cmaps");
const files = fs
  .readdirSync(source)
  .filter((name) => JAPANESE.test(name))
  .sort()
  .map((name) => [name, fs.readFileSync(path.join(source, name), "base64")]);

fs.writeFileSync(
  new URL("japanese.json", target),
  `${JSON.stringify(Object.fromEntries(files), null, 2)}\n`,
);
fs.copyFileSync(path.join(source, "LICENSE"), new URL("LICENSE", target));
fs.rmSync(scratch, { recursive: true });
