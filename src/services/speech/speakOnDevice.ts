import * as Speech from "expo-speech";
import { Platform } from "react-native";

import { isSessionPlaying } from "@/src/services/session";

/** iOS's scale is not linear: its top, 2.0, is nearly 4× real speed. This fits it within 5%. */
const IOS_RATE_SLOPE = 0.36;

function nativeRate(rate: number): number {
  return Platform.OS === "ios" && rate > 1 ? 1 + IOS_RATE_SLOPE * (rate - 1) : rate;
}

/** Phones refuse a voice that is gone: iOS by itself, and Android through our patch. */
export function speakOnDevice(
  text: string,
  options: Speech.SpeechOptions & { rate: number },
): void {
  Speech.speak(text, {
    ...options,
    rate: nativeRate(options.rate),
    // Only the playback session is heard with the silent switch on. A preview has none, and so
    // lets iOS's synthesizer open its own.
    useApplicationAudioSession: isSessionPlaying(),
  });
}
