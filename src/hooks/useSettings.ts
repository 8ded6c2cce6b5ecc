import { useStore } from "zustand";

import type { Settings } from "@/src/data/model";
import { settingsStore } from "@/src/services/library/settings";

export function useSettings(): Settings {
  return useStore(settingsStore);
}
