import { AppState } from "react-native";

export async function takeInbox(): Promise<void> {}

export function watchInbox(): void {
  void takeInbox();
  AppState.addEventListener("change", (state) => {
    if (state === "active") void takeInbox();
  });
}
