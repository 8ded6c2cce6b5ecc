import { getStringAsync } from "expo-clipboard";

import { UserError } from "@/src/data/userError";

/** Call only when the listener asks. Gives "" for no text, and on iOS for a refused paste. */
export async function readClipboard(): Promise<string> {
  try {
    return await getStringAsync();
  } catch {
    throw new UserError("The clipboard could not be read. Allow pasting, then try again.");
  }
}
