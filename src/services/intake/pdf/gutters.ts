import { MIN_COLUMN_WIDTH, widthOf, type Piece } from "@/src/services/intake/pdf/line";

/** In letter heights. */
const MIN_GUTTER = 0.7;
const MAX_GUTTER = 5;

/** In points. */
const MAX_INDENT = 50;
/** Fewer rows than this are a table. */
const MIN_ROWS = 8;

/** The gap between two pieces of one row, in letter heights; NaN if they are in different rows. */
function gapBetween(a: Piece, b: Piece): number {
  const isSameRow = a.vertical === b.vertical && Math.abs(a.depth - b.depth) < a.size;
  return isSameRow && b.start > a.start ? (b.start - a.end) / a.size : NaN;
}

/** Where row after row leaps from one stretch of prose to another. */
function guttersOf(pieces: Piece[]): number[] {
  const stretches: Piece[] = [];
  for (const piece of pieces) {
    const last = stretches.at(-1);
    if (last && Math.abs(gapBetween(last, piece)) < MIN_GUTTER) last.end = piece.end;
    else stretches.push({ ...piece });
  }

  const rowsByEdge = new Map<number, number>();
  stretches.forEach((stretch, i) => {
    const next = stretches[i + 1] ?? stretch;
    const [left, right] = stretch.start < next.start ? [stretch, next] : [next, stretch];
    const gap = gapBetween(left, right);
    const areWide = Math.min(widthOf(left), widthOf(right)) >= MIN_COLUMN_WIDTH;
    if (!(areWide && gap >= MIN_GUTTER && gap < MAX_GUTTER)) return;
    const edge = Math.round(right.start) - 2;
    rowsByEdge.set(edge, (rowsByEdge.get(edge) ?? 0) + 1);
  });
  return [...rowsByEdge].filter(([, rows]) => rows >= MIN_ROWS).map(([edge]) => edge);
}

/** Most programs draw column by column. A page that is drawn across its columns is put in order. */
export function inReadingOrder(pieces: Piece[]): Piece[] {
  const edges = guttersOf(pieces).sort((a, b) => a - b);
  // The edges of a column's indented lines are not more gutters.
  const gutters = edges.filter((edge, i) => edge - (edges[i - 1] ?? -Infinity) > MAX_INDENT);
  if (gutters.length === 0) return pieces;

  const columnAt = (position: number): number => gutters.filter((at) => at < position).length;
  const bands: Piece[][] = [[]];
  for (const piece of pieces) {
    if (columnAt(piece.start) === columnAt(piece.end)) bands.at(-1)?.push(piece);
    else bands.push([piece], []);
  }
  return bands.flatMap((band) => band.sort((a, b) => columnAt(a.start) - columnAt(b.start)));
}
