import pLimit from "p-limit";
import pTimeout from "p-timeout";
import TrackPlayer, { Event } from "react-native-track-player";

import type { MediaSession, NowPlaying, SessionEvent } from "@/src/services/session/mediaSession";
import { SKIP_SECONDS } from "@/src/services/session/skipSeconds";
import { SystemPlayer } from "@/src/services/session/systemPlayer";

const UPDATE_LIMIT_MS = 3000;

/** Keys carry no interval, and a headset's double and triple press come as Next and Previous. */
const BUTTONS: [Event, SessionEvent][] = [
  [Event.RemotePlay, { type: "play" }],
  [Event.RemotePause, { type: "pause" }],
  [Event.RemotePlayPause, { type: "toggle" }],
  [Event.RemoteStop, { type: "stop" }],
  [Event.RemoteJumpForward, { type: "skip", seconds: SKIP_SECONDS }],
  [Event.RemoteNext, { type: "skip", seconds: SKIP_SECONDS }],
  [Event.RemoteJumpBackward, { type: "skip", seconds: -SKIP_SECONDS }],
  [Event.RemotePrevious, { type: "skip", seconds: -SKIP_SECONDS }],
];

const system = new SystemPlayer();
const inTurn = pLimit(1);
let wanted: NowPlaying | null = null;
let nextUpdate: Promise<void> | null = null;
let lastToldPlaying = false;
let listener: ((event: SessionEvent) => void) | undefined;

function applyWanted(): Promise<void> {
  if (!wanted) return system.release();
  return wanted.playing ? system.play(wanted) : system.pause(wanted);
}

/** All calls made while one update is under way share the next, which shows the last of them. */
function update(nowPlaying: NowPlaying | null): Promise<void> {
  wanted = nowPlaying;
  nextUpdate ??= inTurn(() => {
    nextUpdate = null;
    return applyWanted();
  });
  // Only the caller's wait is bounded: a slow update must not be overtaken by the next.
  return pTimeout(nextUpdate, { milliseconds: UPDATE_LIMIT_MS });
}

/** Our own pauses are told too, and late, so only the track's state now shows that it was not us. */
async function onTrackPaused(): Promise<void> {
  if (!system.playing || (await TrackPlayer.getPlayWhenReady()) || !system.playing) return;
  system.playing = false;
  listener?.({ type: "silenced" });
}

for (const [button, event] of BUTTONS) {
  TrackPlayer.addEventListener(button, () => listener?.(event));
}

TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) => {
  if (system.shownDuration === 0) return;
  listener?.({ type: "scrub", fraction: Math.min(1, position / system.shownDuration) });
});

TrackPlayer.addEventListener(Event.RemoteDuck, ({ paused, permanent }) => {
  if (!paused) return listener?.({ type: "interruptionEnded" });
  system.playing = false;
  // iOS leaves `permanent` out when an interruption begins.
  listener?.({ type: "interrupted", permanent: Boolean(permanent) });
});

// Unplugged headphones send nothing else: the system just pauses the track.
TrackPlayer.addEventListener(Event.PlaybackPlayWhenReadyChanged, ({ playWhenReady }) => {
  // Android tells of a pause again when its cause changes: headphones came out during a call.
  const pausedAgain = !playWhenReady && !lastToldPlaying;
  lastToldPlaying = playWhenReady;
  if (pausedAgain && wanted?.playing === false) listener?.({ type: "silenced" });
  else if (!playWhenReady) void onTrackPaused();
});

TrackPlayer.addEventListener(Event.PlaybackError, () => system.onTrackFailed());

export const mediaSession: MediaSession = {
  show: update,
  release: () => update(null),
  listen(onEvent) {
    listener = onEvent;
  },
};

export function isSessionPlaying(): boolean {
  return system.playing;
}

/** Android runs JavaScript's timers in the background only until this promise resolves. */
export function registerPlaybackService(): void {
  TrackPlayer.registerPlaybackService(() => () => new Promise<void>(() => {}));
}
