import { watchInbox } from "@/src/services/intake/inbox/takeInbox";
import { watchPendingLinks } from "@/src/services/intake/pendingLinks";
import { loadStoredSettings } from "@/src/services/library/settings";
import { player } from "@/src/services/player";
import { speechEngine } from "@/src/services/speech";
import { openDatabase } from "@/src/storage/database";
import { getLastPlayedId } from "@/src/storage/flags";
import { loadPlace } from "@/src/storage/progress";

let starting: Promise<void> | null = null;

async function start(): Promise<void> {
  await openDatabase();
  const [lastPlayedId] = await Promise.all([getLastPlayedId(), loadStoredSettings()]);
  const place = lastPlayedId === null ? null : await loadPlace(lastPlayedId);
  if (place) player.restore(place);
  // A cold engine takes seconds to list its voices, and the first Play would wait for that.
  void speechEngine.listVoices();
  watchInbox();
  watchPendingLinks();
}

/** Runs once, however often Android mounts the screens anew; but a failed start can be tried again. */
export function startApp(): Promise<void> {
  starting ??= start().catch((error: unknown) => {
    starting = null;
    throw error;
  });
  return starting;
}
