import { Platform } from "react-native";
import TrackPlayer, { type TrackMetadataBase } from "react-native-track-player";

import type { NowPlaying } from "@/src/services/session/mediaSession";
import { setUpPlayer } from "@/src/services/session/setUpPlayer";
import { loadSilentTrack, trackTimes, unloadSilentTrack } from "@/src/services/session/silentTrack";

/** Less drift is left alone, since each seek makes Android's play button flicker. */
const MAX_DRIFT_SECONDS = 3;

/** Drives track-player, whose silent track is what the system sees playing. One call at a time. */
export class SystemPlayer {
  /** We started the track, and have not heard since that anything stopped it. */
  playing = false;
  /** The length of the lock screen's scrubber, in seconds. */
  shownDuration = 0;
  private active = false;
  private loadedDuration: number | null = null;
  private label: TrackMetadataBase = {};

  async play(now: NowPlaying): Promise<void> {
    const { elapsedTime, duration } = trackTimes(now);
    if (!this.active) await setUpPlayer();
    this.active = true;

    const label = { title: now.title, artist: now.source };
    if (duration !== this.loadedDuration) {
      this.loadedDuration = null;
      await loadSilentTrack(duration, label);
      this.loadedDuration = duration;
    } else if (label.title !== this.label.title || label.artist !== this.label.artist) {
      await TrackPlayer.updateNowPlayingMetadata(label);
    }
    this.label = label;
    this.shownDuration = duration;

    if (!this.playing) return this.start(elapsedTime);
    const { position } = await TrackPlayer.getProgress();
    const drifted = Math.abs(position - elapsedTime) > MAX_DRIFT_SECONDS;
    if (drifted && this.playing) await TrackPlayer.seekTo(elapsedTime);
  }

  /**
   * Neither seeks nor loads. On Android that would take the audio from whoever has it now, and on
   * iOS it would turn a headset's next press into "pause".
   */
  async pause(now: NowPlaying): Promise<void> {
    await this.halt();
    if (this.loadedDuration === null) return;
    const times = trackTimes(now);
    this.label = { title: now.title, artist: now.source };
    await TrackPlayer.updateNowPlayingMetadata({ ...this.label, ...times });
    // Android ignores those times, and shows the track's until it plays again.
    if (Platform.OS === "ios") this.shownDuration = times.duration;
  }

  async release(): Promise<void> {
    if (!this.active) return;
    await this.halt();
    this.loadedDuration = null;
    await unloadSilentTrack();
    this.active = false;
  }

  /** The track cannot be played, as when the system has emptied the cache. It is loaded anew. */
  onTrackFailed(): void {
    this.loadedDuration = null;
  }

  private async start(position: number): Promise<void> {
    // Android asks for the audio focus only on becoming ready, which a seek makes it do.
    await TrackPlayer.seekTo(position);
    this.playing = true;
    await Promise.all([TrackPlayer.play(), TrackPlayer.acquireWakeLock()]);
  }

  private async halt(): Promise<void> {
    this.playing = false;
    if (this.active) await Promise.all([TrackPlayer.pause(), TrackPlayer.abandonWakeLock()]);
  }
}
