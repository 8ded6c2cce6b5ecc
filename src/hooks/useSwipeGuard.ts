import { useRef } from "react";

interface SwipeGuard {
  /** For `onStartShouldSetResponderCapture`: sees each touch begin, and claims none. */
  onTouch: () => false;
  onSwipe: () => void;
  unlessSwiped: (onPress: () => void) => void;
}

/** A mouse that lets go of a swiped row also clicks it. This tells that click from a real one. */
export function useSwipeGuard(): SwipeGuard {
  const swiped = useRef(false);
  return {
    onTouch: () => (swiped.current = false),
    onSwipe: () => {
      swiped.current = true;
    },
    unlessSwiped: (onPress) => {
      if (!swiped.current) onPress();
      swiped.current = false;
    },
  };
}
