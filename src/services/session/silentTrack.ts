import { Directory, File, Paths } from "expo-file-system";
import TrackPlayer, { type TrackMetadataBase } from "react-native-track-player";

import type { NowPlaying } from "@/src/services/session/mediaSession";
import { silentMp3 } from "@/src/services/session/silence";

/** An 11 MB file. A longer item is shown to scale. */
const MAX_SECONDS = 3 * 60 * 60;

/** The lock screen shows the silent track's own times, so the track is as long as the item. */
export function trackTimes(now: NowPlaying): { elapsedTime: number; duration: number } {
  const { elapsedSeconds, totalSeconds } = now;
  return {
    elapsedTime: elapsedSeconds * Math.min(1, MAX_SECONDS / totalSeconds),
    duration: Math.min(MAX_SECONDS, Math.max(1, Math.round(totalSeconds))),
  };
}

/** Makes a silence of this length the player's only track. */
export async function loadSilentTrack(seconds: number, label: TrackMetadataBase): Promise<void> {
  const folder = new Directory(Paths.cache, "silence");
  const file = new File(folder, `${seconds}.mp3`);
  const silence = silentMp3(seconds);
  folder.create({ idempotent: true });
  if (!file.exists || file.size !== silence.length) file.write(silence);

  // Added before the old one goes, since an empty queue ends the session. `load` would leave
  // Android's own list naming the old file, which a later change of title then plays.
  await TrackPlayer.add({ ...label, url: file.uri });
  await removeTracks({ keepLast: true });
  for (const other of folder.list()) if (other.name !== file.name) other.delete();
}

/** Ends the session. Unlike `reset`, this makes Android give up the audio focus. */
export async function unloadSilentTrack(): Promise<void> {
  await removeTracks({ keepLast: false });
}

async function removeTracks({ keepLast }: { keepLast: boolean }): Promise<void> {
  const indexes = [...(await TrackPlayer.getQueue()).keys()];
  await TrackPlayer.remove(keepLast ? indexes.slice(0, -1) : indexes);
}
