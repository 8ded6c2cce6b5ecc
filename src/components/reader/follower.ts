import type { FlashListRef } from "@shopify/flash-list";
import type { NativeScrollEvent } from "react-native";

import { restingOffset } from "@/src/components/reader/restingOffset";

/** Farther from the visible rows than this, heights are guesses and scrolling would be a blur. */
const REACH_ROWS = 10;
/** A list that has grown past this is dropped, so that hours of listening do not fill memory. */
const MAX_ROWS = 1000;
const SETTLE_MS = 120;
const NEAR_ENOUGH = 8;

/**
 * Keeps one row of a FlashList at rest in view, and tells its own scrolling from the listener's.
 * FlashList's `scrollToIndex` is not used: it jumps before it animates, and aims only once.
 */
export class Follower<Row> {
  private list: FlashListRef<Row> | null = null;
  private heard = 0;
  private aimedAt: number | null = null;
  private gliding = false;
  private atRest = false;
  private handOnPage = false;
  private settling: ReturnType<typeof setTimeout> | undefined;

  /** Takes the row that the list opens at. */
  constructor(private row: number | null) {}

  readonly attach = (list: FlashListRef<Row> | null): void => {
    this.list = list;
  };

  /** The listener does something that may scroll the page. */
  readonly noticeHand = (): void => {
    this.handOnPage = true;
  };

  /**
   * Null leaves the page alone. `heard` is the share of the row that has been spoken.
   * Returns false for a row that is out of reach, which the one it opened at never is.
   */
  follow(row: number | null, heard: number, animated: boolean): boolean {
    const reachable = row === null || row === this.row || this.isInReach(row);
    this.row = reachable ? row : null;
    this.heard = heard;
    if (this.target() !== this.aimedAt) this.gliding = animated;
    this.aim();
    return reachable;
  }

  /** Called after each layout too, as rows are measured and the page is resized. */
  aim(): void {
    const { list } = this;
    if (!list || this.row === null) {
      this.aimedAt = null;
      return;
    }
    const offset = this.target();
    if (offset === this.aimedAt) return;
    clearTimeout(this.settling);
    this.aimedAt = offset;
    this.handOnPage = false;
    this.atRest = offset === 0 && list.getAbsoluteLastScrollOffset() === 0;
    list.scrollToOffset({ offset, animated: this.gliding });
  }

  /** Whether this scroll is the listener's: by hand, by a screen reader or by a browser's search. */
  isByListener({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
    clearTimeout(this.settling);
    if (this.row === null) return false;
    const target = this.target();
    // A page that is laid out anew is scrolled by the system, or by FlashList.
    const resized = Math.abs(layoutMeasurement.height - this.pageHeight) > 1;
    if (resized || target !== this.aimedAt) this.atRest = false;
    const farthest = Math.max(0, contentSize.height - layoutMeasurement.height);
    const onTarget = Math.abs(contentOffset.y - Math.min(target, farthest)) <= NEAR_ENOUGH;
    if (!onTarget && (this.handOnPage || this.atRest)) return true;
    this.settling = setTimeout(() => this.settle(onTarget), SETTLE_MS);
    return false;
  }

  /** How far the resting place lies from the top of a row. */
  offsetFrom(row: number): number {
    return this.row === null ? 0 : this.target() - this.boxOf(row).top;
  }

  /** An animation is cut short when FlashList makes up for rows that it measured on the way. */
  private settle(onTarget: boolean): void {
    this.atRest = onTarget;
    if (onTarget) {
      this.gliding = false;
    } else {
      this.aimedAt = null;
      this.aim();
    }
  }

  private isInReach(row: number): boolean {
    if (!this.list) return false;
    const rowCount = this.list.props.data?.length ?? 0;
    const { startIndex, endIndex } = this.list.computeVisibleIndices();
    const near = row >= startIndex - REACH_ROWS && row <= endIndex + REACH_ROWS;
    return near && row >= 0 && row < rowCount && rowCount <= MAX_ROWS;
  }

  private target(): number {
    const { row } = this;
    return row === null ? 0 : restingOffset(this.boxOf(row), this.pageHeight, this.heard);
  }

  /** FlashList throws if it is asked before its first layout. */
  private get pageHeight(): number {
    return this.list?.getLayout(0) ? this.list.getWindowSize().height : 0;
  }

  private boxOf(row: number): { top: number; height: number } {
    const { y = 0, height = 0 } = this.list?.getLayout(row) ?? {};
    return { top: (this.list?.getFirstItemOffset() ?? 0) + y, height };
  }
}
