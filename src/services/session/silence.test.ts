import { silentMp3 } from "./silence";

test.each([
  [1, 28],
  [9, 250],
  [600, 16_667],
])("%d s of silence is %d whole frames of 36 ms", (seconds, frames) => {
  const frame = "fff318c0".padEnd(72, "0");
  expect(Buffer.from(silentMp3(seconds)).toString("hex")).toBe(frame.repeat(frames));
});
