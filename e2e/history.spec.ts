import { button, expect, openItem, openWithItems, tab, test } from "./support/app";

test.beforeEach(({ page }) => openWithItems(page, ["Alpha"]));

test("the browser's Back leaves the Reader, and speech goes on", async ({ page, speech }) => {
  const home = page.url();
  await openItem(page, "Alpha");
  await button(page, "Play").click();
  expect(page.url()).toBe(home);
  await page.goBack();
  await expect(page.getByTestId("mini-player")).toBeVisible();
  await speech.finish("Alpha one");
  await speech.expectSpeaking("Alpha two");

  await tab(page, "Settings").click();
  await expect(button(page, "Add")).toBeHidden();
  await page.goBack();
  await expect(button(page, "Add")).toBeVisible();
});

test("the browser's Back asks before it drops typed text", async ({ page }) => {
  await button(page, "Add").click();
  await button(page, "Enter URL").click();
  await page.getByTestId("url-input").fill("example.com");
  await page.goBack();
  await button(page, "Discard").click();
  await expect(button(page, "Add")).toBeVisible();
});
