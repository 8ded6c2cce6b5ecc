import { Platform } from "react-native";

/** How to add voices on this platform. */
export const voiceHelp: string = Platform.select({
  ios: "For more natural speech, download an Enhanced or Premium voice in Settings › Accessibility › Read & Speak (or Spoken Content) › Voices. It then appears here.",
  android:
    "For more natural speech, open Settings › Accessibility › Text-to-speech output, then your engine’s settings, and install voice data. The new voices then appear here.",
  default:
    "For more natural speech, add enhanced voices in your system’s speech settings, then restart the browser. Online voices are not listed, because they send the text to a server.",
});
