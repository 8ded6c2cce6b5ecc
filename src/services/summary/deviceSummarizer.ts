import type { Summarizer } from "@/src/services/summary/summarizer";

/** Browsers have no model, and Android's reports its use to Google. */
export const deviceSummarizer: Summarizer = {
  isSupported: async () => false,
  summarize: () => Promise.reject(new Error("This device has no language model.")),
};
