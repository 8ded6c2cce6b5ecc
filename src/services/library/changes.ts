import { queryClient, queryKeys } from "@/src/data/queryClient";

const changeListeners = new Set<() => void>();
const removalListeners = new Set<(itemId: string) => void>();

/** Follows every write. Resolves once the screens have read the change. */
export async function announceChange(itemId?: string): Promise<void> {
  changeListeners.forEach((listener) => listener());
  const keys = [queryKeys.backlog, ...(itemId === undefined ? [] : [queryKeys.item(itemId)])];
  await Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** Comes before a delete is written, so that the item's text is not spoken again. */
export function announceRemoval(itemId: string): void {
  removalListeners.forEach((listener) => listener(itemId));
}

/** Returns a function that stops listening. */
export function onLibraryChange(listener: () => void): () => void {
  changeListeners.add(listener);
  return () => changeListeners.delete(listener);
}

/** Returns a function that stops listening. */
export function onItemRemoved(listener: (itemId: string) => void): () => void {
  removalListeners.add(listener);
  return () => removalListeners.delete(listener);
}
