import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from "react";

import { restingOffset } from "@/src/components/reader/restingOffset";
import { useAppTheme } from "@/src/components/theme";
import { useInFront } from "@/src/hooks/useInFront";

/** Farther from the visible rows than this, heights are guesses and scrolling would be a blur. */
const REACH_ROWS = 20;
/** A list that has grown past this is dropped, so that hours of listening do not fill memory. */
const MAX_ROWS = 1000;
const GLIDE_STEP_MS = 1000;

interface Options {
  /** The row to keep in view, which may lie outside the list. Null leaves the page alone. */
  row: number | null;
  /** How long that row takes to speak, while it is being spoken. */
  speakingMs: number | null;
  openingRow: number;
  /** The row cannot be scrolled to: the list has to be opened anew around it. */
  onOutOfReach: () => void;
  onScroll: (offset: number, byHand: boolean) => void;
}

type ListProps<Row> = Pick<
  FlashListProps<Row>,
  "initialScrollIndex" | "initialScrollIndexParams" | "onCommitLayoutEffect" | "onScroll"
> & { ref: (list: FlashListRef<Row> | null) => void };

/**
 * Keeps a row of a FlashList at rest in view. It aims again after every layout, as rows are measured
 * and the page is resized. `scrollToIndex` is not used: it jumps before it animates.
 */
export function useFollowScroll<Row>(options: Options): {
  listProps: ListProps<Row>;
  onHand: () => void;
} {
  const { row, speakingMs, openingRow, onOutOfReach, onScroll } = options;
  const [list, setList] = useState<FlashListRef<Row> | null>(null);
  const inFront = useInFront();
  const animate = useAppTheme().animation.scale > 0 && inFront;
  const laidOut = useRef(false);
  const aimedAt = useRef<number | null>(null);
  const heard = useRef(0);
  const handOnPage = useRef(false);

  function aim(animated: boolean): void {
    if (!list || row === null) {
      aimedAt.current = null;
      return;
    }
    if (!isInReach(list, row)) return onOutOfReach();
    const offset = offsetOf(list, row, heard.current);
    if (offset === aimedAt.current) return;
    aimedAt.current = offset;
    handOnPage.current = false;
    list.scrollToOffset({ offset, animated });
  }

  const aimAgain = useEffectEvent(() => {
    if (laidOut.current) aim(animate);
  });

  useLayoutEffect(() => {
    heard.current = 0;
    if (speakingMs === null || !inFront) return;
    const glide = setInterval(() => {
      heard.current += GLIDE_STEP_MS / speakingMs;
      aimAgain();
    }, GLIDE_STEP_MS);
    return () => clearInterval(glide);
  }, [row, speakingMs, inFront]);

  useEffect(() => aimAgain(), [row]);

  const listProps: ListProps<Row> = {
    ref: setList,
    initialScrollIndex: openingRow > 0 ? openingRow : undefined,
    initialScrollIndexParams: list && openingParams(list, openingRow, row ?? openingRow),
    onCommitLayoutEffect() {
      aim(animate && laidOut.current);
      laidOut.current = true;
    },
    onScroll({ nativeEvent }) {
      onScroll(nativeEvent.contentOffset.y, handOnPage.current);
      handOnPage.current = false;
    },
  };
  return { listProps, onHand: () => (handOnPage.current = true) };
}

function isInReach<Row>(list: FlashListRef<Row>, row: number): boolean {
  const rowCount = list.props.data?.length ?? 0;
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const near = row >= startIndex - REACH_ROWS && row <= endIndex + REACH_ROWS;
  return near && row >= 0 && row < rowCount && rowCount <= MAX_ROWS;
}

function topOf<Row>(list: FlashListRef<Row>, row: number): number {
  return list.getFirstItemOffset() + (list.getLayout(row)?.y ?? 0);
}

function offsetOf<Row>(list: FlashListRef<Row>, row: number, heard: number): number {
  const box = { top: topOf(list, row), height: list.getLayout(row)?.height ?? 0 };
  return restingOffset(box, list.getWindowSize().height, heard);
}

/** FlashList repeats its opening scroll for 100 ms. A getter lets each one agree with ours. */
function openingParams<Row>(
  list: FlashListRef<Row>,
  openingRow: number,
  row: number,
): { viewOffset: number } {
  return {
    get viewOffset(): number {
      return offsetOf(list, row, 0) - topOf(list, openingRow);
    },
  };
}
