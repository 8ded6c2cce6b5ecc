/** Browsers have no drag events for scrolling. */
export function scrollerProps(onHand: () => void): object {
  return {
    role: "article",
    tabIndex: 0,
    onWheel: onHand,
    onKeyDown: onHand,
    onPointerDown({ target, currentTarget }: PointerEvent): void {
      const onScrollbar = target === currentTarget;
      if (onScrollbar) onHand();
    },
    onTouchMove: onHand,
  };
}

/** Plain text that takes a click: as buttons, thousands of sentences would bury the controls. */
export function sentenceProps(marked: boolean): object {
  return { tabIndex: -1, "aria-current": marked || undefined };
}
