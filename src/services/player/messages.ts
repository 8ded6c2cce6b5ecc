import type { Item, Language, Voice } from "@/src/data/model";

export const messages = {
  caughtUp: "All caught up",
  sentenceSkipped: "The voice could not speak a sentence, so it was skipped.",
  engineFailing:
    "The voice is not responding. Your place is kept. Try again, or pick another voice.",
  previewFailed: "This voice could not speak. Try another one.",
  readFailed: "This item could not be read from storage. Your place is kept.",
  saveFailed: "Your place could not be saved.",
  finishFailed: "The item was finished, but that could not be saved.",
  sessionFailed: "The lock-screen controls could not be updated.",
  nothingToSpeak: (item: Item): string => `“${item.title}” has nothing that can be spoken.`,
  voiceRemoved: (standIn: Voice): string =>
    `Your chosen voice is no longer installed. Using ${standIn.name} instead.`,
};

export const previewText: Record<Language, string> = {
  en: "This is how your articles will sound.",
  ja: "こんにちは。この声で記事を読み上げます。",
};
