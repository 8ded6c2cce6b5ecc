import * as Speech from "expo-speech";
import pLimit from "p-limit";
import pTimeout from "p-timeout";
import { Platform } from "react-native";

import type { Voice } from "@/src/data/model";
import { offeredVoices } from "@/src/services/speech/offeredVoices";
import { speakOnDevice } from "@/src/services/speech/speakOnDevice";
import type { SpeechEngine } from "@/src/services/speech/speechEngine";
import { withoutMarkup } from "@/src/services/speech/withoutMarkup";

const STOP_LIMIT_MS = 1000;
/** A cold engine takes seconds to list its voices, but a browser that has none never answers. */
const VOICES_LIMIT_MS = Platform.OS === "web" ? 4000 : 10_000;

/** One line for all commands, so that a stop and a speak never overtake each other. */
const inTurn = pLimit(1);
let stopsAsked = 0;
/** Shared, because a browser answers only the last of those who wait for its first list. */
let listing: Promise<Voice[]> | null = null;

async function readVoices(): Promise<Voice[]> {
  try {
    const installed = Speech.getAvailableVoicesAsync();
    return offeredVoices(await pTimeout(installed, { milliseconds: VOICES_LIMIT_MS }));
  } catch {
    // This is how "no voices" is told: a browser never answers, and Android rejects.
    return [];
  } finally {
    listing = null;
  }
}

export const speechEngine: SpeechEngine = {
  listVoices: () => (listing ??= readVoices()),

  // A voice can only have come from the list, so Android's engine has started, and a stop reaches it.
  speak({ text, voice, rate }, onEvent) {
    const stopsBefore = stopsAsked;
    const onFailure = (): void => onEvent("failed");
    inTurn(() => {
      if (stopsAsked !== stopsBefore) return;
      speakOnDevice(withoutMarkup(text), {
        voice: voice.identifier,
        // Not the voice's whole tag, which Android would take for the name of a language.
        language: voice.language,
        rate,
        onStart: () => onEvent("started"),
        onDone: () => onEvent("done"),
        onStopped: onFailure,
        onError: onFailure,
      });
    }).catch(onFailure);
  },

  stop() {
    const thisStop = ++stopsAsked;
    void inTurn(async () => {
      // The later stop does the same work, and nothing is spoken between the two.
      if (thisStop !== stopsAsked) return;
      await pTimeout(Speech.stop(), { milliseconds: STOP_LIMIT_MS, message: false });
    });
  },
};
