import { Platform } from "react-native";

import { Constants, nativePlayer as player } from "./trackPlayer";

const ios = Platform.OS === "ios";

const BUTTONS = {
  play: ["remote-play", Constants.CAPABILITY_PLAY],
  pause: ["remote-pause", Constants.CAPABILITY_PAUSE],
  stop: ["remote-stop", Constants.CAPABILITY_STOP],
  forward: ["remote-jump-forward", Constants.CAPABILITY_JUMP_FORWARD],
  back: ["remote-jump-backward", Constants.CAPABILITY_JUMP_BACKWARD],
} as const;

let interrupted = false;

function offers(capability: unknown) {
  return player.queue.length > 0 && Boolean(player.options.capabilities?.includes(capability));
}

/** With `autoHandleInterruptions`, ExoPlayer holds the focus itself and tells JavaScript nothing. */
function duck(body: { paused: boolean; permanent?: boolean }) {
  if (ios) player.emit("remote-duck", body);
  else if (!player.setup?.autoHandleInterruptions) {
    player.emit("remote-duck", { permanent: false, ...body });
  }
}

/** iOS stops the track itself, and tells of that and of the interruption in either order. */
function interruptIos(trackFirst: boolean) {
  player.holdsAudio = false;
  if (trackFirst) player.setPlayWhenReady(false);
  duck({ paused: true });
  player.setPlayWhenReady(false);
}

/** The lock screen, headsets, and whatever else on the phone wants the audio. */
export const system = {
  /** Null while no controls are shown. Times are in seconds. */
  lockScreen() {
    const [track] = player.queue;
    if (!track) return null;
    return {
      title: track.title,
      source: track.artist,
      elapsed: player.toldTimes.elapsedTime ?? player.position,
      duration: player.toldTimes.duration ?? player.duration,
      playing: player.playWhenReady && player.position < player.duration,
    };
  },

  /** A button on the lock screen. It does nothing while it is not shown. */
  press(button: keyof typeof BUTTONS) {
    const [event, capability] = BUTTONS[button];
    const { forwardJumpInterval: forward, backwardJumpInterval: back } = player.options;
    const interval = button === "forward" ? forward : button === "back" ? back : undefined;
    if (offers(capability)) player.emit(event, interval ? { interval } : undefined);
  },

  /** A headset's button. iOS chooses from the track's state, and turns skips into its buttons'. */
  pressKey(key: "toggle" | "next" | "previous" | "forward" | "back") {
    if (ios) {
      if (key === "toggle") return system.press(player.inPausedState ? "play" : "pause");
      return system.press(key === "next" || key === "forward" ? "forward" : "back");
    }
    if (player.queue.length === 0) return;
    if (key === "toggle") player.emit("remote-play-pause");
    else player.emit(key === "next" || key === "previous" ? `remote-${key}` : BUTTONS[key][0]);
  },

  scrub(fraction: number) {
    const shown = system.lockScreen();
    if (!shown || !offers(Constants.CAPABILITY_SEEK_TO)) return;
    player.emit("remote-seek", { position: fraction * shown.duration });
  },

  beginCall({ trackFirst = true } = {}) {
    if (!player.holdsAudio || interrupted) return;
    interrupted = true;
    if (ios) interruptIos(trackFirst);
    else duck({ paused: true });
  },

  /** A navigation prompt, which `endCall` ends too. Android only lowers the volume unless asked. */
  beginPrompt() {
    if (ios || player.options.android?.alwaysPauseOnInterruption) system.beginCall();
  },

  endCall({ resume = true } = {}) {
    // Android tells only those who have not given up the focus.
    if (interrupted && (ios || player.holdsAudio)) {
      if (!resume && !ios) player.holdsAudio = false;
      duck(resume ? { paused: false } : { paused: true, permanent: true });
    }
    interrupted = false;
  },

  /** It never gives the audio back. iOS does not say so: the interruption just never ends. */
  playOtherApp() {
    interrupted = false;
    if (!player.holdsAudio) return;
    if (ios) return interruptIos(true);
    player.holdsAudio = false;
    duck({ paused: true, permanent: true });
  },

  unplugHeadphones() {
    if (player.setup) player.setPlayWhenReady(false, "noisy");
  },

  /** The silent track plays on for so long. */
  playTrackFor(seconds: number) {
    if (!player.playWhenReady || player.duration === 0) return;
    const position = player.position + seconds;
    if (position < player.duration || player.repeatMode === Constants.REPEAT_OFF) {
      player.position = Math.min(position, player.duration);
      return;
    }
    player.position = position % player.duration;
    if (!ios || player.repeatMode !== Constants.REPEAT_TRACK) return;
    player.setPlayWhenReady(false);
    player.setPlayWhenReady(true);
  },
};
