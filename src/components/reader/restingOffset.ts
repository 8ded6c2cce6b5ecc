/** The share of the page that lies above the current sentence, where there is room. */
const LEAD_SHARE = 0.25;

/**
 * The scroll offset at which a row is comfortable to read. A row that is taller than the page
 * passes through it in step with `heard`, the share of it that has been spoken.
 */
export function restingOffset(
  row: { top: number; height: number },
  pageHeight: number,
  heard: number,
): number {
  const spare = pageHeight - row.height;
  const lead =
    spare >= 0
      ? Math.min(pageHeight * LEAD_SHARE, spare / 2)
      : Math.max(spare, Math.min(0, pageHeight / 2 - row.height * heard));
  return Math.max(0, Math.round(row.top - lead));
}
