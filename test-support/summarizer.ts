import { deviceSummarizer } from "@/src/services/summary/deviceSummarizer";
import type { Chunk, Summarizer } from "@/src/services/summary/summarizer";

function firstSentences(chunks: Chunk[], targetChars: number) {
  const opening = chunks
    .map((chunk) => chunk.text)
    .join("\n")
    .slice(0, targetChars);
  return opening.match(/^.*[.!?。！？]/s)?.[0] ?? "";
}

/** Answers with the first sentences, up to `targetChars`. Its fields may be changed at any time. */
export class StandInSummarizer implements Summarizer {
  supported = true;
  /** "slow" reports half of its progress, then waits for `finish` or a cancel. */
  mode: "quick" | "slow" | "throwing" = "quick";
  readonly calls: { chunks: Chunk[]; targetChars: number; signal: AbortSignal }[] = [];
  finish = () => {};

  isSupported = async () => this.supported;

  summarize: Summarizer["summarize"] = async (chunks, targetChars, signal, onProgress) => {
    this.calls.push({ chunks, targetChars, signal });
    if (this.mode === "throwing") throw new Error("The model failed.");
    if (this.mode === "slow") {
      onProgress?.(0.5);
      await new Promise<void>((resolve, reject) => {
        this.finish = resolve;
        signal.addEventListener("abort", () => reject(new Error("Cancelled.")));
      });
    }
    return [firstSentences(chunks, targetChars)];
  };
}

/** Puts a fresh stand-in in the device's place: `const model = installSummarizer({ mode: "slow" })`. */
export function installSummarizer(
  options: Partial<Pick<StandInSummarizer, "supported" | "mode">> = {},
) {
  const standIn = Object.assign(new StandInSummarizer(), options);
  jest.spyOn(deviceSummarizer, "isSupported").mockImplementation(standIn.isSupported);
  jest.spyOn(deviceSummarizer, "summarize").mockImplementation(standIn.summarize);
  return standIn;
}
