import { UserError } from "@/src/data/userError";

const UNAVAILABLE_MESSAGES = {
  damaged: "Your saved items can't be read, because their file is damaged. It was left as it is.",
  newer: "Your items were saved by a newer version of this app. Update the app to open them.",
  openElsewhere: "The app is open in another tab. Close that tab, then try again.",
  unknown: "Your saved items can't be opened right now. Nothing was deleted.",
};

export class DatabaseUnavailable extends UserError {
  readonly reason: keyof typeof UNAVAILABLE_MESSAGES;

  constructor(reason: DatabaseUnavailable["reason"], options?: ErrorOptions) {
    super(UNAVAILABLE_MESSAGES[reason], options);
    this.reason = reason;
  }
}

class DiskFull extends UserError {
  constructor(options: ErrorOptions) {
    super("There isn't enough free storage on this device. Free some, then try again.", options);
  }
}

/**
 * The failures that have a message of their own. They are told by their wording, because
 * expo-sqlite drops SQLite's code from some errors and garbles it on Android.
 */
export function recogniseFailure(cause: unknown): UserError | null {
  if (cause instanceof UserError) return cause;
  const wording = String(cause);
  if (/disk is full|QuotaExceededError/.test(wording)) return new DiskFull({ cause });
  if (/not a database|disk image is malformed|malformed database schema/.test(wording)) {
    return new DatabaseUnavailable("damaged", { cause });
  }
  if (/NoModificationAllowedError/.test(wording)) {
    return new DatabaseUnavailable("openElsewhere", { cause });
  }
  return null;
}

/** For tidying that the next launch tries again: a full disk must not lock the listener out. */
export async function unlessDiskIsFull(tidy: () => Promise<void>): Promise<void> {
  try {
    await tidy();
  } catch (error) {
    if (!(recogniseFailure(error) instanceof DiskFull)) throw error;
  }
}
