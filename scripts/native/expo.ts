import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

export const ROOT = path.resolve(__dirname, "../..");

function run(script: string, args: string[], cwd: string): string {
  const env = { ...process.env, CI: "1", EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" };
  const options = { cwd, env, encoding: "utf8", stdio: "pipe" } as const;
  return execFileSync(process.execPath, [require.resolve(script), ...args], options);
}

export function runExpo(args: string[], cwd = ROOT): string {
  return run("expo/bin/cli", args, cwd);
}

/** Asks the same program that Gradle and CocoaPods ask. */
export function autolinking<Answer>(...args: string[]): Answer {
  return JSON.parse(run("expo/bin/autolinking", [...args, "--json"], ROOT)) as Answer;
}

/** It is removed when the process ends. */
export function temporaryFolder(): string {
  const folder = mkdtempSync(path.join(tmpdir(), "article-text-speech-"));
  process.on("exit", () => rmSync(folder, { recursive: true }));
  return folder;
}
