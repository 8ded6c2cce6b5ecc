import { countBacklog } from "@/src/storage/backlog";
import { closeDatabase, DATABASE_NAME, openDatabase } from "@/src/storage/database";
import { eraseItems, hideItem } from "@/src/storage/deletion";
import { recogniseFailure } from "@/src/storage/failures";
import { getItem } from "@/src/storage/items";
import { loadPlace } from "@/src/storage/progress";
import { saveSettings } from "@/src/storage/settings";
import {
  databaseFiles,
  failStatements,
  killApp,
  resetDatabase,
  sqlite,
  tracesOf,
} from "@/test-support/database";
import { saveItem } from "@/test-support/sqlite/samples";

const PAGE_BYTES = 4096;

beforeEach(() => resetDatabase());

async function closedFile() {
  await closeDatabase();
  return databaseFiles()[DATABASE_NAME];
}

function wreckPageWith(file, phrase) {
  const start = Math.floor(file.indexOf(phrase) / PAGE_BYTES) * PAGE_BYTES;
  return file.fill(0xa5, start, start + PAGE_BYTES);
}

/** Opening alone makes an empty log, which is no change. */
function isUnchanged(before) {
  const after = databaseFiles();
  return Object.keys({ ...before, ...after }).every((name) =>
    after[name]?.equals(before[name] ?? Buffer.alloc(0)),
  );
}

async function expectRefusedUntouched(files, reason) {
  await resetDatabase(files);
  await expect(openDatabase()).rejects.toMatchObject({ reason });
  await expect(saveItem("more")).rejects.toMatchObject({ reason });
  await expect(countBacklog()).rejects.toMatchObject({ reason });
  expect(isUnchanged(files)).toBe(true);
}

test("the connection has its safeguards on", async () => {
  await openDatabase();
  const names = ["journal_mode", "synchronous", "foreign_keys", "secure_delete"];
  expect(names.map((name) => sqlite().pragma(name, { simple: true }))).toEqual(["wal", 2, 1, 1]);
});

describe("a file that can't be used is refused and left as it is", () => {
  test.each([
    ["is no database", () => Buffer.from("Not a database at all. ".repeat(400))],
    ["is cut short", (file) => file.subarray(0, file.length / 2)],
    ["has a wrecked schema", (file) => file.fill(0xa5, 100, PAGE_BYTES)],
    ["has a wrecked page of items", (file) => wreckPageWith(file, "Title of a")],
    ["has a wrecked page of sentences", (file) => wreckPageWith(file, "Line 200 of a")],
    ["has lost its format number", (file) => file.fill(0, 60, 64)],
  ])("it %s", async (_, wreck) => {
    await saveItem("a", 400);
    await saveItem("waiting to be erased");
    await hideItem("waiting to be erased");
    await expectRefusedUntouched({ [DATABASE_NAME]: wreck(await closedFile()) }, "damaged");
  });

  test("a newer version wrote it", async () => {
    await saveItem("a");
    sqlite().pragma("user_version = 99");
    await expectRefusedUntouched({ [DATABASE_NAME]: await closedFile() }, "newer");
  });

  test("a newer version wrote it, and was killed before it emptied its log", async () => {
    await saveItem("a");
    sqlite().pragma("user_version = 99");
    await expectRefusedUntouched(databaseFiles(), "newer");
  });
});

test("in a file too large to check at launch, damage stops all writing once it is met", async () => {
  await saveItem("intact");
  await saveItem("wrecked", 400);
  sqlite().exec("CREATE TABLE ballast AS SELECT zeroblob(9e6)");
  const files = { [DATABASE_NAME]: wreckPageWith(await closedFile(), "Line 0 of wrecked") };
  await resetDatabase(files);

  await expect(loadPlace("wrecked")).rejects.toMatchObject({ reason: "damaged" });
  await expect(saveSettings({ rate: 2 })).rejects.toMatchObject({ reason: "damaged" });
  await expect(eraseItems(["intact"])).rejects.toMatchObject({ reason: "damaged" });
  expect(await getItem("intact")).not.toBeNull();
  expect(isUnchanged(files)).toBe(true);
});

test("an opening that failed can be tried again", async () => {
  await saveItem("a");
  await killApp();
  const mend = failStatements(/./);
  await expect(openDatabase()).rejects.toMatchObject({ reason: "unknown" });
  mend();
  expect(await getItem("a")).not.toBeNull();
});

test("a full disk does not lock the listener out, and the next launch erases what was due", async () => {
  await saveItem("kept");
  await saveItem("secret");
  await hideItem("secret");
  await killApp();
  failStatements(/^(DELETE|UPDATE|VACUUM)/, "database or disk is full");
  expect(await countBacklog()).toEqual({ unread: 1, read: 0, all: 1 });

  await killApp();
  await openDatabase();
  expect(tracesOf("secret")).toEqual([]);
});

test.each([
  ["iOS", "Calling 'runAsync' has failed\n→ Caused by: Error code 13: database or disk is full"],
  ["Android", "Call has been rejected.\n→ Caused by: Error code \r: database or disk is full"],
  ["the web", "QuotaExceededError: No space available for this operation"],
])("a full disk is recognised as %s words it", (_, wording) => {
  expect(recogniseFailure(new Error(wording)).message).toMatch(/enough free storage/);
});
