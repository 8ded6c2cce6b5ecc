import { UserError } from "@/src/data/userError";

/** The phones' AbortSignal has no `throwIfAborted`. */
export function throwIfCancelled(signal?: AbortSignal): void {
  if (signal?.aborted) throw new UserError("The import was cancelled.");
}
