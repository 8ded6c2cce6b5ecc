import type { Page } from "@playwright/test";

import { openApp } from "./app";

declare global {
  interface Window {
    runSql(source: string): Promise<void>;
  }
}

/** Runs in the page: borrows the app's own connection to expo-sqlite's worker. */
const EXPOSE_SQL = `{
  const post = Worker.prototype.postMessage;
  Worker.prototype.postMessage = function (message) {
    post.call(this, message);
    if (message.type !== "exec") return;
    window.runSql = (source) => new Promise((resolve, reject) => {
      this.addEventListener("message", ({ data: { id, error } }) => {
        if (id === -1) error ? reject(error) : resolve();
      });
      post.call(this, { ...message, id: -1, data: { ...message.data, source } });
    });
  };
}`;

/** Launches the app with "Item 1" to "Item `count`": more than could be pasted one by one. */
export async function openWithManyItems(page: Page, count: number) {
  await page.addInitScript(EXPOSE_SQL);
  await openApp(page);
  await page.evaluate(
    (sql) => window.runSql(sql),
    `WITH RECURSIVE numbers(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < ${count})
    INSERT INTO item (id, title, sourceType, status, queueOrder, createdAt, charCount,
      sentenceCount, ticks, lastSpokenIndex)
    SELECT 'id' || n, 'Item ' || n, 'paste', 'ready', n, 0, 6, 1, 6, 0 FROM numbers;
    INSERT INTO sentence (itemId, variant, "index", text, language, startsParagraph, charStart,
      tickStart, tickEnd)
    SELECT id, 'original', 0, 'Tides.', 'en', 1, 0, 0, 6 FROM item;`,
  );
  await openApp(page);
}
