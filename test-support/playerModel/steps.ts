import * as fc from "fast-check";
import { Platform } from "react-native";

import { deleteItem } from "@/src/services/library/deletion";
import { moveItem, setReadState } from "@/src/services/library/queue";
import { changeSettings } from "@/src/services/library/settings";
import { player } from "@/src/services/player";
import { holdStatements } from "@/test-support/database";
import { undo } from "@/test-support/listening";
import { phone, VOICES } from "@/test-support/phone";
import { LENGTHS, type Listener } from "@/test-support/playerModel/listener";

const { engine, session } = phone;
const ios = Platform.OS === "ios";

/** Each item's places, for taps. The test fills it. */
export const places = {};

const anId = fc.constantFrom(...Object.keys(LENGTHS));

/** `run` acts on the app, and notes in the listener what they now expect of it. */
function step(name, choices, run: (listener: Listener, ...chosen) => unknown) {
  return fc.tuple(...choices).map((chosen) => ({
    run: (listener) => void run(listener, ...chosen),
    toString: () => `${name}(${chosen.join(", ")})`,
  }));
}

const command = fc.oneof(
  step("play", [], (listener) => {
    listener.wants("wanted");
    player.play();
  }),
  step("silence", [fc.constantFrom("pause", "stop")], (listener, how) => {
    listener.wants("unwanted");
    player[how]();
  }),
  step("preview", [], (listener) => {
    listener.wants("unwanted");
    player.previewVoice({ ...VOICES.plainJa, language: "ja" });
  }),
  step("playItem", [anId], (listener, id) => {
    listener.wants("wanted");
    listener.moves();
    player.playItem(id);
  }),
  step("tap", [anId, fc.nat(8)], (listener, id, index) => {
    if (listener.deleted.has(id)) return;
    listener.wants("wanted");
    listener.moves();
    player.playFrom(places[id][index % LENGTHS[id]]);
  }),
  step("nextItem", [], (listener) => {
    listener.moves();
    player.nextItem();
  }),
  step("skip", [fc.constantFrom(-15, 15)], (listener, seconds) => {
    listener.moves();
    listener.settling = true;
    player.skip(seconds);
  }),
  step("speed", [fc.constantFrom(0.8, 1, 3)], (listener, rate) => {
    listener.rate = rate;
    return changeSettings({ rate });
  }),
);

const edit = fc.oneof(
  step("delete", [anId], (listener, id) => {
    listener.moves();
    listener.deleted.add(id);
    return deleteItem(id);
  }),
  step("undo", [], ({ deleted, answerStorage }) => {
    if (!answerStorage && deleted.delete([...deleted].at(-1))) return undo();
  }),
  step("markRead", [anId], (listener, id) => {
    listener.markedRead.add(id);
    return setReadState(id, "read");
  }),
  step("reorder", [anId, anId], (_, id, after) => moveItem(id, after)),
);

const systemEvent = fc.oneof(
  step("remote", [fc.constantFrom("play", "play", "pause", "stop")], (listener, button) => {
    if (phone.lockScreen()) listener.wants(button === "play" ? "wanted" : "unwanted");
    phone.press(button);
  }),
  step("remoteSkip", [fc.constantFrom("forward", "back")], (listener, button) => {
    listener.moves();
    phone.press(button);
  }),
  step("remoteScrub", [fc.constantFrom(0, 0.5, 1)], (listener, share) => {
    listener.moves();
    phone.scrub(share);
  }),
  step("unplug", [], (listener) => {
    // iOS does not tell of it while paused.
    const isTold = phone.lockScreen()?.playing || (!ios && listener.sound === "held");
    if (isTold) listener.wants("unwanted");
    phone.unplugHeadphones();
  }),
  step("otherApp", [], (listener) => {
    if (session.holdsAudio) listener.wants("unwanted");
    listener.inCall = false;
    phone.playOtherApp();
  }),
  step("call", [fc.boolean()], (listener, trackFirst) => {
    if (listener.inCall || !session.holdsAudio) return;
    if (listener.sound === "wanted") listener.wants("held");
    listener.inCall = true;
    phone.beginCall({ trackFirst });
  }),
  step("hangUp", [fc.constantFrom(true, true, false)], (listener, resume) => {
    const isTold = listener.inCall && (ios || session.holdsAudio);
    if (isTold && !resume) listener.wants("unwanted");
    if (isTold && listener.sound === "held") listener.wants("wanted");
    listener.inCall = false;
    phone.endCall({ resume });
  }),
  step("nextTimer", [], fireNextTimer),
);

const fail = step("fail", [], (listener) => {
  listener.meetsTrouble();
  engine.fail();
});

const quirk = fc.oneof(
  step("finishUntold", [], (listener) => listener.hearsOut({ reported: false })),
  step("engineStarts", [fc.boolean()], (listener, starts) => {
    listener.engineReliable &&= starts;
    engine.behaviour.starts = starts;
  }),
  step("doubles", [fc.boolean()], (_, doubles) => (engine.behaviour.doubles = doubles)),
  step("stopReport", [fc.constantFrom("done", "error", "stopped", "none")], (_, report) => {
    engine.behaviour.stopReport = report;
  }),
  step("lateCallbacks", [], (listener) => {
    Object.assign(listener, { lateCallbacks: true, engineReliable: false });
    engine.events.hold();
  }),
  step("callbacksArrive", [], deliverCallbacks),
  step("slowStorage", [], (listener) => (listener.answerStorage ??= holdStatements())),
  step("storageAnswers", [], answerStorage),
);

export function deliverCallbacks(listener: Listener) {
  listener.lateCallbacks = false;
  engine.events.release();
}

export function answerStorage(listener: Listener) {
  listener.answerStorage?.();
  listener.answerStorage = null;
}

export function fireNextTimer(listener: Listener) {
  listener.meetsTrouble();
  listener.settling = false;
  jest.advanceTimersToNextTimer();
}

const weighted = (weight, arbitrary) => ({ weight, arbitrary });
const marked = (arbitrary, mark) => arbitrary.map((chosen) => ({ ...chosen, [mark]: true }));

/** A hasty step is followed by the next at once. One from the system comes after a quiet moment. */
export const sequences = fc
  .array(
    fc.oneof(
      weighted(
        6,
        step("finish", [], (listener) => listener.hearsOut()),
      ),
      weighted(5, command),
      weighted(1, marked(command, "hasty")),
      weighted(1, edit),
      weighted(4, marked(systemEvent, "fromSystem")),
      weighted(4, quirk),
      weighted(
        1,
        fail.chain((once) => fc.constantFrom([once], [once, once])),
      ),
    ),
    { maxLength: 40, size: "max" },
  )
  .map((steps) => steps.flat());
