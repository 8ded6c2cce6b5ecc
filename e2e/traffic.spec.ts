import { button, expect, openApp, openItem, pasteItem, tab, test } from "./support/app";

test("Acceptance 12: No traffic", async ({ page, context, speech, baseURL }) => {
  const requests: string[] = [];
  // The context also sees the requests of workers.
  context.on("request", (request) => requests.push(request.url()));
  page.on("websocket", (socket) => requests.push(socket.url()));

  await openApp(page);
  const atLaunch = requests.splice(0);
  expect(atLaunch).toContain(`${baseURL}/`);
  expect(atLaunch.filter((url) => !url.startsWith(`${baseURL}/`))).toEqual([]);

  await pasteItem(page, "The merger is secret. ".repeat(1000), "Memo");
  await openItem(page, "Memo");
  // A long item, so the Reader has asked for the summary model, which a browser lacks.
  await expect(page.getByText(/summar/i)).toBeVisible();
  await button(page, "Play").click();
  await speech.finish("The merger");
  await button(page, "Forward 15 seconds").click();
  await speech.finish("The merger");
  await button(page, "Go back").click();
  await tab(page, "Voices").click();
  await button(page, "Preview Alice").click();
  await speech.finish();
  await tab(page, "Settings").click();
  await expect(page.getByText("No data leaves this device")).toBeVisible();

  // The silent track that holds the media session is made in memory.
  expect(requests.filter((url) => !/^(blob|data):/.test(url))).toEqual([]);
});
