import { isSameSize, type Line } from "@/src/services/intake/pdf/line";

/** How a document is set. */
export interface Typography {
  bodySize: number;
  /** The usual step from line to line in type of this line's size, in letter heights. */
  leadingOf(line: Line): number;
}

const USUAL_LEADING = 1.4;
const MAX_LEADING = 3;

/** Finds the value that carries the most text. */
class Poll {
  private readonly votes = new Map<number, number>();
  winner: number | undefined;

  add(value: number, { text }: Line): void {
    const rounded = Math.round(value * 10) / 10;
    const votes = (this.votes.get(rounded) ?? 0) + text.length;
    this.votes.set(rounded, votes);
    if (votes > (this.votes.get(this.winner ?? NaN) ?? 0)) this.winner = rounded;
  }
}

export function bodySizeOf(lines: Line[]): number {
  const sizes = new Poll();
  for (const line of lines) sizes.add(line.size, line);
  return sizes.winner ?? 0;
}

export function measureType(lines: Line[]): Typography {
  const leadings = new Map<number, Poll>();
  lines.forEach((line, i) => {
    const next = lines[i + 1];
    if (next?.page !== line.page || !isSameSize(line, next)) return;
    const step = (next.depth - line.depth) / line.size;
    if (step < 0.5 || step > MAX_LEADING) return;
    const poll = leadings.get(Math.round(line.size)) ?? new Poll();
    leadings.set(Math.round(line.size), poll);
    poll.add(step, line);
  });
  const bodySize = bodySizeOf(lines);
  const leadingAt = (size: number): number =>
    leadings.get(Math.round(size))?.winner ?? USUAL_LEADING;
  // A size that only headings have would take the gap after them for its step.
  const widest = Math.max(leadingAt(bodySize), USUAL_LEADING);
  return { bodySize, leadingOf: ({ size }) => Math.min(leadingAt(size), widest) };
}
