import { spawn } from "node:child_process";
import { once } from "node:events";
import { dirname } from "node:path";

import { integer, noBias, sample } from "fast-check";

import { listBacklog } from "@/src/storage/backlog";
import { loadPlace } from "@/src/storage/progress";
import { databasePath, resetDatabase, sqlite, tracesOf } from "@/test-support/database";
import { prose, split, storedSentences } from "@/test-support/sqlite/samples";

const KILLS = Number(process.env.KILLS ?? 4);
const STEPS = 200;

/** The library that a step should leave behind it. */
function apply(items, { action, id, count, index }) {
  const edit = (change) => items.map((item) => (item.id === id ? { ...item, ...change } : item));
  const others = items.filter((item) => item.id !== id);
  return {
    open: () => items,
    save: () => [...items, { id, count, index: 0, readState: "unread", isDeleted: false }],
    listen: () => edit({ index }),
    finish: () => edit({ index: 0, readState: "read" }),
    moveToTop: () => [items.find((item) => item.id === id), ...others],
    delete: () => edit({ isDeleted: true }),
    undo: () => edit({ isDeleted: false }),
    erase: () => others,
  }[action]();
}

function planSteps(below) {
  const steps = [{ action: "open" }];
  let items = [];
  while (steps.length < STEPS) {
    const item = items[below(items.length + 1)];
    const choices = item?.isDeleted
      ? ["undo", "erase", "erase"]
      : ["listen", "listen", "listen", "listen", "finish", "moveToTop", "delete", "delete"];
    const step = item
      ? { action: choices[below(choices.length)], id: item.id, index: below(item.count) }
      : { action: "save", id: `item ${steps.length};`, count: 1 + below(400) };
    steps.push(step);
    items = apply(items, step);
  }
  return steps;
}

/** Kills the app a moment after a step begins. Resolves to how many steps it had acknowledged. */
async function runAndKill(steps, fatalStep, delayMs) {
  const script = require.resolve("@/test-support/sqlite/killedApp");
  const app = spawn(process.execPath, ["--import", "tsx", script, JSON.stringify(steps)], {
    env: { ...process.env, TEST_DATABASE_DIRECTORY: dirname(databasePath) },
    stdio: ["pipe", "pipe", "inherit"],
  });
  let acknowledged = -1;
  app.stdout.on("data", (bytes) => {
    acknowledged += bytes.length;
    if (acknowledged < fatalStep || app.killed) return;
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, delayMs);
    app.kill("SIGKILL");
  });
  const [, signal] = await once(app, "close");
  expect(signal).toBe("SIGKILL");
  return acknowledged;
}

async function storedLibrary() {
  const items = [];
  for (const { item } of await listBacklog("all", STEPS)) {
    const { id, readState } = item;
    const { track, sentence } = await loadPlace(id);
    const count = track.extent.sentenceCount;
    expect(await storedSentences(id)).toEqual([...split(prose(id, count))]);
    items.push({ id, count, index: sentence.index, readState, isDeleted: false });
  }
  return items;
}

test.each(Array.from({ length: KILLS }, (_, seed) => seed))(
  "a process killed at moment %d loses nothing acknowledged, and leaves nothing by halves",
  async (seed) => {
    const numbers = sample(noBias(integer({ min: 0 })), { seed, numRuns: STEPS * 4 });
    const below = (limit) => numbers.pop() % limit;
    const steps = planSteps(below);
    await resetDatabase();

    const done = await runAndKill(steps, below(STEPS / 4), below(2000) / 1000);

    const stored = await storedLibrary();
    const libraryAfter = (count) =>
      steps
        .slice(0, count)
        .reduce(apply, [])
        .filter(({ isDeleted }) => !isDeleted);
    // The step under way either happened whole or not at all.
    expect([libraryAfter(done), libraryAfter(done + 1)]).toContainEqual(stored);
    expect(sqlite().pragma("integrity_check", { simple: true })).toBe("ok");
    expect(sqlite().pragma("foreign_key_check")).toEqual([]);
    const absent = steps.flatMap(({ id }) =>
      stored.some((item) => item.id === id) ? [] : (id ?? []),
    );
    expect(tracesOf(...new Set(absent))).toEqual([]);
  },
  60_000,
);
