import * as fc from "fast-check";
import { Platform } from "react-native";

import { deleteItem } from "@/src/services/library/deletion";
import { moveItem, setReadState } from "@/src/services/library/queue";
import { changeSettings } from "@/src/services/library/settings";
import { loadPlace } from "@/src/storage/progress";
import { ticksToSeconds } from "@/src/text/timeline";
import { resetDatabase, sqlite } from "@/test-support/database";
import { addItem, forgetPlayback, line, notices, placeAt, range } from "@/test-support/listening";
import { phone } from "@/test-support/phone";
import { hooks } from "@/test-support/sqlite/nativeModule";

import { player } from ".";
import { messages } from "./messages";

jest.useFakeTimers();

const SEQUENCES = Number(process.env.SEQUENCES ?? 300);
const LENGTHS = { A: 9, B: 1, C: 4, D: 3 };
const IDS = Object.keys(LENGTHS);
const { engine } = phone;

/** Every place, in the order of its item, with the words that the engine would get for it. */
const places = {};

/** What a listener could know without seeing the player: what they did, and what they heard. */
class Model {
  rate = 1;
  /** They, or the system, have silenced it, and have not asked for sound since. */
  wantsSilence = true;
  /** A call paused it, and nothing has happened since that forbids resuming. */
  mayResume = false;
  /** A command that moves the place may still be under way. */
  moving = false;
  faulted = false;
  lateCallbacks = false;
  answerStorage = null;
  /** An unheard sentence was left behind, and no notice has said so yet. */
  owesNotice = null;
  deleted = new Set();
  markedRead = new Set();
  faults = [];

  get inStep() {
    return !this.lateCallbacks && !this.answerStorage;
  }

  completed(text) {
    return engine.heard.some((heard) => heard.text === text && heard.outcome === "completed");
  }

  sound() {
    Object.assign(this, { wantsSilence: false, mayResume: false });
  }

  silence() {
    Object.assign(this, { wantsSilence: true, mayResume: false });
  }

  move() {
    Object.assign(this, { moving: true, owesNotice: null });
  }

  onPlace(from, to) {
    if (!from || this.moving) return;
    const { id } = from.track.item;
    const sameItem = to?.track.item.id === id;
    if (sameItem && to.sentence.index < from.sentence.index) {
      if (!this.faulted) this.faults.push("the place went back by itself");
      this.owesNotice = null;
    }
    const passed = places[id].slice(from.sentence.index, sameItem ? to.sentence.index : undefined);
    if (passed.every(({ sentence }) => this.completed(sentence.spoken))) return;
    if (!this.faulted) this.faults.push("a sentence was passed over, though nothing failed");
    this.owesNotice ??= sameItem ? failureNotices() : 0;
  }

  releaseStorage() {
    hooks.beforeStatement = async () => {};
    this.answerStorage?.();
    this.answerStorage = null;
  }
}

const failureNotices = () =>
  notices().filter((text) => [messages.sentenceSkipped, messages.engineFailing].includes(text))
    .length;

const step = (name, run, ...choices) =>
  fc.tuple(...choices).map((chosen) => ({
    run: (model) => run(model, ...chosen),
    toString: () => `${name}(${chosen.join(", ")})`,
  }));

const anId = fc.constantFrom(...IDS);
const aDistance = fc.constantFrom(-15, 15);

/** The lock screen's buttons do nothing while it is not shown. */
const onLockScreen = (run) => (model, choice) => phone.lockScreen() && run(model, choice);

const commands = [
  step("play", (model) => [model.sound(), player.play()]),
  step("pause", (model) => [model.silence(), player.pause()]),
  step("stop", (model) => [model.silence(), player.stop()]),
  step("playItem", (model, id) => [model.sound(), model.move(), player.playItem(id)], anId),
  step("nextItem", (model) => [model.move(), player.nextItem()]),
  step("skip", (model, seconds) => [model.move(), player.skip(seconds)], aDistance),
  step(
    "tap",
    (model, id, index) => {
      if (model.deleted.has(id)) return;
      model.sound();
      model.move();
      player.playFrom(places[id][index % LENGTHS[id]]);
    },
    anId,
    fc.nat(8),
  ),
  step(
    "speed",
    (model, rate) => [(model.rate = rate), changeSettings({ rate })],
    fc.constantFrom(0.8, 1, 3),
  ),
];

const edits = [
  step("delete", (model, id) => [model.move(), model.deleted.add(id), deleteItem(id)], anId),
  step("markRead", (model, id) => [model.markedRead.add(id), setReadState(id, "read")], anId),
  step("move", (_model, id, after) => id !== after && [moveItem(id, after)], anId, anId),
];

/** These reach JavaScript a moment later, so each is waited for: else who came first is unknown. */
const systemEvents = [
  step(
    "remotePlay",
    onLockScreen((model) => [model.sound(), phone.press("play")]),
  ),
  step(
    "remotePause",
    onLockScreen((model) => [model.silence(), phone.press("pause")]),
  ),
  step(
    "remoteStop",
    onLockScreen((model) => [model.silence(), phone.press("stop")]),
  ),
  step(
    "remoteSkip",
    onLockScreen((model, button) => [model.move(), phone.press(button)]),
    fc.constantFrom("forward", "back"),
  ),
  step(
    "remoteScrub",
    onLockScreen((model, share) => [model.move(), phone.scrub(share)]),
    fc.constantFrom(0, 0.5, 1),
  ),
  step("unplug", () => phone.unplugHeadphones()),
  step("otherApp", () => phone.playOtherApp()),
  step("call", (_model, trackFirst) => phone.beginCall({ trackFirst }), fc.boolean()),
  step("hangUp", (_model, resume) => phone.endCall({ resume }), fc.boolean()),
];

const fault = (run) => (model, choice) => [(model.faulted = true), run(model, choice)];

const engineEvents = [
  step("finishUntold", () => engine.finish({ reported: false })),
  step(
    "fail",
    fault(() => engine.fail()),
  ),
  step(
    "failTwice",
    fault(() => engine.fail()),
  ).map((once) => ({ ...once, times: 2 })),
  step(
    "stopsStarting",
    fault((_model, stalls) => (engine.behaviour.starts = !stalls)),
    fc.boolean(),
  ),
  step("doubles", (_model, doubles) => (engine.behaviour.doubles = doubles), fc.boolean()),
  step(
    "stopReport",
    (_model, report) => (engine.behaviour.stopReport = report),
    fc.constantFrom("done", "error", "stopped", "none"),
  ),
  step("lateCallbacks", (model) => [(model.lateCallbacks = true), engine.events.hold()]),
  step("callbacksArrive", (model) => [(model.lateCallbacks = false), engine.events.release()]),
  step("slowStorage", (model) => {
    if (model.answerStorage) return;
    const answered = new Promise((resolve) => (model.answerStorage = resolve));
    hooks.beforeStatement = () => answered;
  }),
  step("storageAnswers", (model) => model.releaseStorage()),
  step(
    "secondsPass",
    fault((_model, seconds) => jest.advanceTimersByTime(seconds * 1000)),
    fc.constantFrom(1, 6, 30),
  ),
];

const sequences = fc.array(
  fc.oneof(
    { weight: 5, arbitrary: step("finish", () => engine.finish()) },
    { weight: 5, arbitrary: fc.oneof(...commands) },
    { weight: 1, arbitrary: fc.oneof(...commands).map((command) => ({ ...command, hasty: true })) },
    { weight: 1, arbitrary: fc.oneof(...edits) },
    {
      weight: 3,
      arbitrary: fc.oneof(...systemEvents).map((event) => ({ ...event, system: true })),
    },
    { weight: 5, arbitrary: fc.oneof(...engineEvents) },
  ),
  { maxLength: 40, size: "max" },
);

/** Whoever takes the audio while it plays must silence it, and only a signal may undo that. */
function expectSystemEvent(model, name) {
  const hadSound = player.store.getState().status === "playing" && phone.lockScreen()?.playing;
  if (name.startsWith("hangUp(true") && model.mayResume) model.sound();
  else if (name.startsWith("unplug") && hadSound) model.silence();
  else if (name.startsWith("otherApp") && hadSound && phone.session.holdsAudio) {
    model.silence();
    // iOS tells it as a call that never ends.
    model.mayResume = Platform.OS === "ios";
  } else if (name.startsWith("call") && hadSound) model.mayResume = true;
}

async function check(model) {
  expect(model.faults).toEqual([]);
  const { status, place } = player.store.getState();
  const inEngine = [engine.speaking, ...engine.queued].filter(Boolean);

  if (model.wantsSilence) expect(status).not.toBe("playing");
  if (status !== "playing") expect(inEngine).toEqual([]);

  // One run of one item, at one speed: nothing stale is left to overlap with it.
  const run = inEngine.filter(({ text }) => text.startsWith("Item"));
  if (run.length > 0) {
    const { id } = place.track.item;
    const first = places[id].findIndex(({ sentence }) => sentence.spoken === run[0].text);
    expect(run.map(({ text }) => text)).toEqual(run.map((_, offset) => line(id, first + offset)));
    expect(model.deleted.has(id)).toBe(false);
    expect(new Set(run.map(({ rate }) => Math.sign(rate - 1)))).toEqual(
      new Set([Math.sign(model.rate - 1)]),
    );
  }
  if (!model.inStep) return;

  if (run[0] && run[0] === engine.speaking) expect(place.sentence.spoken).toBe(run[0].text);
  if (place) expect((await loadPlace(place.track.item.id)).sentence).toEqual(place.sentence);

  const shown = phone.lockScreen();
  if (status === "stopped") expect(shown).toBeNull();
  if (status === "paused") expect(shown?.playing ?? false).toBe(false);
  if (status === "playing") {
    expect(shown).toMatchObject({ title: place.track.item.title, playing: true });
    const elapsed = ticksToSeconds(place.sentence.tickStart, model.rate);
    expect(Math.abs(shown.elapsed - elapsed)).toBeLessThanOrEqual(3);
  }

  for (const id of sqlite().prepare("SELECT id FROM item WHERE readState = 'read'").pluck().all()) {
    expect([id, model.markedRead.has(id) || model.completed(line(id, LENGTHS[id] - 1))]).toEqual([
      id,
      true,
    ]);
  }
}

/** Once the engine behaves again, the queue must play out by itself: it never stalls. */
async function playOut(model) {
  model.releaseStorage();
  model.lateCallbacks = false;
  engine.events.release();
  engine.behaviour.starts = true;
  await phone.settle();
  model.moving = false;
  for (let turn = 0; turn < 40 && player.store.getState().status === "playing"; turn++) {
    if (engine.speaking) engine.finish();
    else {
      model.faulted = true;
      jest.advanceTimersToNextTimer();
    }
    await phone.settle();
    await check(model);
  }
  expect(player.store.getState().status).not.toBe("playing");
  if (model.owesNotice !== null) expect(failureNotices()).toBeGreaterThan(model.owesNotice);
}

async function runSequence(steps) {
  await forgetPlayback();
  sqlite().exec(`DELETE FROM progress;
    UPDATE item SET deletedAt = NULL, readState = 'unread', queueOrder = unicode(id)`);
  // Long enough for the last sequence's skips and pauses not to count as recent.
  jest.advanceTimersByTime(5000);
  const model = new Model();
  const unsubscribe = player.store.subscribe((now, before) =>
    model.onPlace(before.place, now.place),
  );
  try {
    model.sound();
    player.playItem("A");
    await phone.settle();
    for (const next of steps) {
      for (let time = 0; time < (next.times ?? 1); time++) {
        if (next.system) {
          await phone.settle();
          expectSystemEvent(model, String(next));
        }
        next.run(model);
        if (next.hasty) continue;
        await phone.settle();
        if (!model.answerStorage) model.moving = false;
        await check(model);
      }
    }
    await playOut(model);
  } finally {
    unsubscribe();
    model.releaseStorage();
  }
}

beforeAll(async () => {
  await resetDatabase();
  for (const id of IDS) {
    await addItem(id, LENGTHS[id], id === "C" ? "A title to announce" : `Item ${id}`);
    places[id] = await Promise.all(range(LENGTHS[id]).map((index) => placeAt(id, index)));
  }
  sqlite().pragma("synchronous = OFF");
});

test(
  `${SEQUENCES} sequences of commands, interruptions, edits and faulty callbacks keep every promise`,
  () => fc.assert(fc.asyncProperty(sequences, runSequence), { numRuns: SEQUENCES }),
  SEQUENCES * 500,
);
