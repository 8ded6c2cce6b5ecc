import type { Connection } from "@/src/storage/connection";

/** Deleting zeroes the rows' pages, but their old images stay in the log until it is emptied. */
export function wipeTraces(db: Connection): Promise<void> {
  return db.exec("PRAGMA wal_checkpoint(TRUNCATE)");
}
