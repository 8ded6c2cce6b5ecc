import type { Language, Settings, Voice } from "@/src/data/model";

export const LANGUAGE_NAMES: Record<Language, string> = { ja: "Japanese", en: "English" };

export function chosenVoiceId(settings: Settings, language: Language): string | null {
  return language === "ja" ? settings.voiceJa : settings.voiceEn;
}

/** The chosen voice if it is still there, else the language's best. `voices` is best first. */
export function chooseVoice(
  voices: Voice[],
  language: Language,
  chosenId: string | null,
): Voice | null {
  const candidates = voices.filter((voice) => voice.language === language);
  return candidates.find((voice) => voice.identifier === chosenId) ?? candidates[0] ?? null;
}

export function missingVoiceMessage(language: Language): string {
  return `No ${LANGUAGE_NAMES[language]} voice is installed on this device. Add one in the system settings; the Voices tab says how.`;
}
