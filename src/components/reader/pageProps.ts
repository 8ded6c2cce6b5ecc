import type { PressableProps, ScrollViewProps } from "react-native";

/** Calls `onHand` when the listener does something that may scroll the page. */
export function scrollerProps(
  onHand: () => void,
): Pick<ScrollViewProps, "onScrollBeginDrag" | "onScrollEndDrag"> {
  return { onScrollBeginDrag: onHand, onScrollEndDrag: onHand };
}

export function sentenceProps(marked: boolean): PressableProps {
  return { role: "button", "aria-selected": marked, accessibilityHint: "Speaks from here" };
}
