import { integer, sample, tuple } from "fast-check";

import { openDatabase } from "@/src/storage/database";
import { eraseItems, hideItem } from "@/src/storage/deletion";
import { savePlace } from "@/src/storage/progress";
import { saveSummary } from "@/src/storage/summaries";
import {
  databaseFiles,
  failStatements,
  killApp,
  resetDatabase,
  tracesOf,
} from "@/test-support/database";
import { hooks } from "@/test-support/sqlite/nativeModule";
import {
  placeAt,
  queuedIds,
  saveItem,
  split,
  storedSentences,
} from "@/test-support/sqlite/samples";

const SECRETS = ["Title of secret", "intranet.example", "of secret goes", "合併は五月", "secret"];

async function saveSecretAmongOthers() {
  await saveItem("before", 50);
  await saveItem("secret", 300, { sourceType: "web", sourceUrl: "https://intranet.example/" });
  await saveSummary("secret", 4500, split("合併は五月です。"));
  await savePlace(await placeAt("secret", 7));
  await saveItem("then", 50);
  expect(tracesOf(...SECRETS)).toEqual(SECRETS);
}

beforeEach(() => resetDatabase());

test("an erased item's text, summary, title, address and id are nowhere in the files", async () => {
  await saveSecretAmongOthers();
  await eraseItems(["secret"]);
  expect(tracesOf(...SECRETS)).toEqual([]);
  expect(await storedSentences("then")).toHaveLength(50);
});

test("after a kill before any statement of an erase, the next launch completes it", async () => {
  await saveSecretAmongOthers();
  await hideItem("secret");
  const moments = [];
  hooks.beforeStatement = async () => void moments.push(databaseFiles());
  await eraseItems(["secret"]);

  expect(moments.length).toBeGreaterThan(3);
  for (const files of moments) {
    await resetDatabase(files);
    expect(await queuedIds()).toEqual(["before", "then"]);
    expect(tracesOf(...SECRETS)).toEqual([]);
  }
});

describe("copies left by rows that moved between pages", () => {
  /** Churns a library, with the rebuild held back, until an erased item leaves a trace. */
  async function eraseUntilOneLeaks() {
    failStatements(/^VACUUM/, "database or disk is full");
    const live = [];
    const turns = sample(tuple(integer({ min: 1, max: 60 }), integer({ min: 0, max: 39 })), 2000);
    for (const [turn, [count, victim]] of turns.entries()) {
      const id = `item ${(turn * 7919) % 10_007};`;
      await saveItem(id, count);
      if (live.push(id) < 40) continue;
      const [erased] = live.splice(victim, 1);
      await eraseItems([erased]);
      if (tracesOf(`${erased} goes`).length > 0) return erased;
    }
    throw new Error("secure_delete left nothing: the rebuild may no longer be needed");
  }

  test("are wiped too, at the next launch if the disk was full", async () => {
    const leaked = await eraseUntilOneLeaks();
    await killApp();
    await openDatabase();
    expect(tracesOf(leaked)).toEqual([]);
  }, 60_000);
});

test("a launch with nothing to erase does not rebuild the file", async () => {
  await saveSecretAmongOthers();
  await eraseItems(["secret"]);
  await killApp();
  failStatements(/^VACUUM/);
  expect(await queuedIds()).toEqual(["before", "then"]);
});
