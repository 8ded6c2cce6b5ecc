import { announceChange } from "@/src/services/library/changes";
import { notifyFailure } from "@/src/services/notices";

/**
 * Runs a write and shows its failure as a notice, so it never rejects. The screens read again
 * either way, which puts back a row that was swiped or dragged in vain.
 */
export async function edit(write: () => Promise<void>, itemId?: string): Promise<void> {
  try {
    await write();
  } catch (error) {
    notifyFailure(error, "That change couldn't be saved. Try again.");
  }
  await announceChange(itemId);
}
