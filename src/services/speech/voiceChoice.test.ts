import { chooseVoice } from "./voiceChoice";

const VOICES = [
  { identifier: "Kyoko", language: "ja" },
  { identifier: "Ava", language: "en" },
  { identifier: "Tom", language: "en" },
];

test.each([
  ["the chosen one", "Tom", "Tom"],
  ["the best, with none chosen", null, "Ava"],
  ["the best, once the chosen one is removed", "Gone", "Ava"],
  ["never one of another language", "Kyoko", "Ava"],
])("the voice is %s", (_, chosenId, identifier) => {
  expect(chooseVoice(VOICES, "en", chosenId).identifier).toBe(identifier);
});

test("a language with no voice gets none", () => {
  expect(chooseVoice(VOICES.slice(1), "ja", null)).toBeNull();
});
