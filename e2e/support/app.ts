import { AxeBuilder } from "@axe-core/playwright";
import { test as base, expect, type Page } from "@playwright/test";

import { Speech, VOICES, type FakeVoice } from "./speech";

export { expect };

/** Each test has an empty database and scripted speech, and fails on an uncaught error. */
export const test = base.extend<{ speech: Speech; device: { voices: FakeVoice[] } }>({
  device: [{ voices: VOICES }, { option: true }],
  speech: [
    async ({ page, device }, run) => {
      const errors: Error[] = [];
      page.on("pageerror", (error) => errors.push(error));
      const speech = new Speech(page);
      await speech.install(device.voices);
      await run(speech);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export function button(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function tab(page: Page, name: string) {
  return page.getByRole("tab", { name, exact: true });
}

export function rows(page: Page) {
  return page.getByTestId("item-row");
}

export function row(page: Page, title: string) {
  return rows(page).filter({ hasText: title });
}

/** Launches or relaunches the app, and waits for the Backlog. */
export async function openApp(page: Page) {
  await page.goto("/");
  await expect(button(page, "Add")).toBeVisible();
}

/** From the Backlog, puts `text` on the clipboard and goes as far as its preview. */
export async function pasteText(page: Page, text: string) {
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await button(page, "Add").click();
  await button(page, "Paste from clipboard").click();
}

/** From the Backlog, saves `text` as a new item and comes back. */
export async function pasteItem(page: Page, text: string, title?: string) {
  await pasteText(page, text);
  if (title !== undefined) await page.getByRole("textbox", { name: "Title" }).fill(title);
  await button(page, "Save").click();
  await expect(button(page, "Add")).toBeVisible();
}

export async function openItem(page: Page, title: string) {
  await row(page, title).click();
}

/** Runs one of the actions in a row's menu. */
export async function actOn(page: Page, title: string, action: string) {
  await row(page, title).locator("..").getByRole("button", { name: "More actions" }).click();
  await button(page, action).click();
}

export async function expectOrder(page: Page, titles: string[]) {
  await expect(rows(page)).toHaveText(titles.map((title) => new RegExp(title)));
}

/** Launches the app with an item of three sentences, "Alpha one." and so on, for each title. */
export async function openWithItems(page: Page, titles: string[]) {
  await openApp(page);
  for (const title of titles) {
    await pasteItem(page, `${title} one. ${title} two. ${title} three.`, title);
  }
}

export async function expectAccessible(page: Page) {
  // Retried, because a colour that is still fading in has too little contrast.
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)])).toEqual([]);
  }).toPass({ timeout: 30_000 });
}
