import type { Connection } from "@/src/storage/connection";
import { unlessDiskIsFull } from "@/src/storage/failures";

/** Removes from the files what is left of deleted rows. What it can't finish stays due. */
export function wipeTraces(db: Connection): Promise<void> {
  return unlessDiskIsFull(async () => {
    // secure_delete has zeroed the rows, but the log keeps their pages' older images.
    await emptyLog(db);
    if ((await db.first("SELECT 1 FROM wipeDue")) === null) return;
    // It also misses the copies that a row leaves behind when SQLite moves it to another page.
    await db.exec("VACUUM");
    await emptyLog(db);
    await db.run("DELETE FROM wipeDue");
  });
}

function emptyLog(db: Connection): Promise<void> {
  return db.exec("PRAGMA wal_checkpoint(TRUNCATE)");
}
