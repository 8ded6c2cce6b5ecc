import * as Speech from "expo-speech";

/** expo-speech would give the text to the browser's first voice, which may be on a server. */
export function speakOnDevice(text: string, options: Speech.SpeechOptions): void {
  const voice = speechSynthesis.getVoices().find(({ voiceURI }) => voiceURI === options.voice);
  if (!voice?.localService) throw new Error("The voice is no longer on this device.");
  Speech.speak(text, options);
}
