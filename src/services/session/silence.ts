/** An MP3 frame at 8 kbit/s, 16 kHz, mono: this header, and then zeros. */
const FRAME_HEADER = [0xff, 0xf3, 0x18, 0xc0];
const FRAME_BYTES = 36;
const BYTES_PER_SECOND = 1000;

export function silentMp3(seconds: number): Uint8Array {
  const frames = Math.ceil((seconds * BYTES_PER_SECOND) / FRAME_BYTES);
  const bytes = new Uint8Array(frames * FRAME_BYTES);
  bytes.set(FRAME_HEADER);
  for (let filled = FRAME_BYTES; filled < bytes.length; filled *= 2) {
    bytes.copyWithin(filled, 0, filled);
  }
  return bytes;
}
