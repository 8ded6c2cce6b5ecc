import {
  button,
  expect,
  expectOrder,
  openApp,
  openWithItems,
  pasteText,
  test,
} from "./support/app";

test("a full disk keeps the text on screen, and it saves once there is room", async ({
  page,
  context,
  baseURL: origin,
}) => {
  await openWithItems(page, ["Alpha"]);
  const browser = await context.newCDPSession(page);
  await browser.send("Storage.overrideQuotaForOrigin", { origin, quotaSize: 1 });

  await pasteText(page, "Tides vary from day to day. ".repeat(15_000));
  await button(page, "Save").click();
  await expect(page.getByText("enough free storage")).toBeVisible();

  await browser.send("Storage.overrideQuotaForOrigin", { origin });
  await button(page, "Save").click();
  await expect(button(page, "Add")).toBeVisible();
  await openApp(page);
  await expectOrder(page, ["Alpha", "Tides"]);
});
