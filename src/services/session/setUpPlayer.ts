import TrackPlayer, {
  AndroidAudioContentType,
  AppKilledPlaybackBehavior,
  Capability,
  IOSCategory,
  IOSCategoryMode,
  RepeatMode,
} from "react-native-track-player";

import { SKIP_SECONDS } from "@/src/services/session/skipSeconds";

/** It may be called only once in the life of the process, unless it failed. */
let created: Promise<void> | null = null;

export async function setUpPlayer(): Promise<void> {
  created ??= TrackPlayer.setupPlayer({
    // With no option to mix, or iOS would show no controls.
    iosCategory: IOSCategory.Playback,
    iosCategoryMode: IOSCategoryMode.SpokenAudio,
    androidAudioContentType: AndroidAudioContentType.Speech,
    // Left to itself, Android pauses the silent track for a call and lets the speech go on.
    autoHandleInterruptions: false,
  }).catch((error: unknown) => {
    created = null;
    throw error;
  });
  await created;
  await TrackPlayer.updateOptions({
    // No Next or Previous: iOS would show them in place of the skips, and Android swaps them.
    capabilities: [
      Capability.Play,
      Capability.Pause,
      Capability.Stop,
      Capability.SeekTo,
      Capability.JumpBackward,
      Capability.JumpForward,
    ],
    backwardJumpInterval: SKIP_SECONDS,
    forwardJumpInterval: SKIP_SECONDS,
    android: {
      alwaysPauseOnInterruption: true,
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.ContinuePlayback,
    },
  });
  // The last sentence may outlast its estimate. With `Track`, iOS would pause at each lap.
  await TrackPlayer.setRepeatMode(RepeatMode.Queue);
}
