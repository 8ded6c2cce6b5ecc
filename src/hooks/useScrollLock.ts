import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

/**
 * Keeps a browser from turning a finger that is already down into a scroll. Styles cannot, since
 * they are read when the touch starts; the listener has to be there by then too.
 */
export function useScrollLock(locked: boolean): void {
  const onTouchMove = useEffectEvent((event: TouchEvent) => {
    if (locked && event.cancelable) event.preventDefault();
  });
  useEffect(() => {
    if (Platform.OS !== "web") return;
    const listener = (event: TouchEvent): void => onTouchMove(event);
    document.addEventListener("touchmove", listener, { passive: false });
    return () => document.removeEventListener("touchmove", listener);
  }, []);
}
