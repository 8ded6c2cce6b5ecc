/** Renders the icons and splash images from assets/mark.svg. Needs Chromium on the PATH. */
import { chromium } from "@playwright/test";
import { execSync } from "node:child_process";
import { readFileSync } from "node:fs";

const INK = "#1c1c1e";
const PAPER = "#f2f2f3";
/** Android launchers may crop an adaptive icon to the circle in its middle. */
const ADAPTIVE = "scale: 0.68";
const INK_BEHIND_CUT_OUTS = `background: linear-gradient(${INK} 0 0) center / 66% 22% no-repeat`;

/** Each image's side in pixels, and the style of the mark in it. */
const IMAGES: Record<string, [number, string]> = {
  icon: [1024, `color: ${PAPER}; background: ${INK}`],
  "android-foreground": [1024, `color: ${PAPER}; ${ADAPTIVE}`],
  "android-monochrome": [1024, `filter: brightness(0); ${ADAPTIVE}`],
  "splash-light": [1024, `color: ${INK}; ${INK_BEHIND_CUT_OUTS}`],
  "splash-dark": [1024, `color: ${PAPER}`],
  favicon: [96, `color: ${PAPER}; background: ${INK}; border-radius: 20%`],
};

async function renderIcons(): Promise<void> {
  const mark = readFileSync("assets/mark.svg", "utf8");
  const executablePath = execSync("command -v chromium", { encoding: "utf8" }).trim();
  const browser = await chromium.launch({ executablePath });
  for (const [name, [side, style]] of Object.entries(IMAGES)) {
    const page = await browser.newPage({ viewport: { width: side, height: side } });
    await page.setContent(`<style>svg { position: fixed; inset: 0; ${style} }</style>${mark}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
