import {
  actOn,
  button,
  expect,
  expectOrder,
  openApp,
  openWithItems,
  pasteItem,
  tab,
  test,
} from "./support/app";

test("settings outlive a relaunch, and the player honours them", async ({ page, speech }) => {
  await openWithItems(page, ["Alpha"]);
  await tab(page, "Settings").click();
  await page.getByRole("switch", { name: "Auto-continue", checked: true }).click();
  await page.getByRole("switch", { name: "Auto-mark as read", checked: true }).click();
  await button(page, "Summary").click();
  await tab(page, "Backlog").click();
  await pasteItem(page, "Beta one.", "Beta");

  await openApp(page);
  await tab(page, "Settings").click();
  await expect(page.getByRole("switch", { checked: false })).toHaveCount(2);
  await expect(button(page, "Summary")).toHaveAttribute("aria-pressed", "true");
  await tab(page, "Backlog").click();
  await button(page, "Play").click();
  for (const word of ["one", "two", "three"]) await speech.finish(`Alpha ${word}`);
  await expect(page.getByTestId("continue-card")).toBeVisible();
  await speech.expectSilence();
  await expectOrder(page, ["Alpha", "Beta"]);
});

test("deleting all read items asks first, and spares the unread", async ({ page }) => {
  await openWithItems(page, ["Alpha", "Beta", "Gamma"]);
  await actOn(page, "Alpha", "Mark as read");
  await expectOrder(page, ["Beta", "Gamma"]);
  await actOn(page, "Gamma", "Mark as read");
  await expectOrder(page, ["Beta"]);
  await tab(page, "Settings").click();
  await button(page, "Delete all read items").click();
  await button(page, "Cancel").click();
  await button(page, "Delete all read items").click();
  await expect(page.getByRole("dialog", { name: "Delete 2 read items?" })).toBeVisible();
  await button(page, "Delete").click();
  await expect(button(page, "Delete all read items")).toBeDisabled();

  await openApp(page);
  await button(page, "All").click();
  await expect(button(page, "All")).toHaveAttribute("aria-pressed", "true");
  await expectOrder(page, ["Beta"]);
});

test("the privacy statement covers storage, requests and backups", async ({ page }) => {
  await openApp(page);
  await tab(page, "Settings").click();
  for (const claim of ["What is stored", "web page that you saved", "a new phone starts empty"]) {
    await expect(page.getByText(claim)).toBeVisible();
  }
});
