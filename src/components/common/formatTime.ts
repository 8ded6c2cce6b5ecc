import formatDuration from "format-duration";

/** Seconds as a clock shows them: "9:42" or "1:09:42". */
export function formatTime(seconds: number): string {
  return formatDuration(Math.round(seconds) * 1000);
}
