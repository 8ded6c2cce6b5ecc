/** A failure whose message was written for the listener, and holds none of their text. */
export class UserError extends Error {}

/** Other errors may quote the listener's text or a query, so only `fallback` is shown for them. */
export function messageOf(error: unknown, fallback: string): string {
  return error instanceof UserError ? error.message : fallback;
}
