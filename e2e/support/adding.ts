import type { Page } from "@playwright/test";

import { button } from "./app";

export async function saveLink(page: Page, address: string) {
  await button(page, "Add").click();
  await button(page, "Enter URL").click();
  await page.getByTestId("url-input").fill(address);
  await button(page, "Save").click();
}

export async function importFile(page: Page, name: string, buffer: Buffer) {
  await button(page, "Add").click();
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Import file").click();
  const mimeType = name.endsWith(".pdf") ? "application/pdf" : "text/plain";
  await (await chooser).setFiles({ name, mimeType, buffer });
}
