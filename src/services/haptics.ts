import { selectionAsync } from "expo-haptics";

export function hapticTap(): void {
  // A device that cannot vibrate loses nothing that the listener needs to be told about.
  selectionAsync().catch(() => undefined);
}
