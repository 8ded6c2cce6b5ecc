import { installAppleModel } from "@/test-support/summarizerApple";

import { deviceSummarizer } from "./deviceSummarizer";

test("Android has no model, and never looks for Apple's", async () => {
  const model = installAppleModel();
  expect(await deviceSummarizer.isSupported()).toBe(false);
  const chunks = [{ text: "Tides vary.", language: "en" }];
  await expect(
    deviceSummarizer.summarize(chunks, 9, new AbortController().signal),
  ).rejects.toThrow();
  expect(model.calls).toEqual([]);
});
