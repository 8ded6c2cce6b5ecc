import { keepPreviousData, useQuery } from "@tanstack/react-query";

import type { BacklogEntry } from "@/src/data/model";
import { queryKeys } from "@/src/data/queryClient";
import { usePlayer } from "@/src/hooks/usePlayer";
import { getBacklogEntry, nextUnreadId } from "@/src/storage/backlog";

/** The item last listened to while it is unread, else the head of the queue. */
async function entryToOffer(lastId: string | undefined): Promise<BacklogEntry | null> {
  const last = lastId === undefined ? null : await getBacklogEntry(lastId);
  if (last?.item.readState === "unread") return last;
  const headId = await nextUnreadId(null);
  return headId === null ? null : getBacklogEntry(headId);
}

/** What to offer while nothing plays. */
export function useContinueEntry(): { entry: BacklogEntry | null; isPending: boolean } {
  const stopped = usePlayer(({ status }) => status === "stopped");
  const lastId = usePlayer(({ place }) => place?.track.item.id);
  const { data, isPending } = useQuery({
    queryKey: [...queryKeys.backlog, "continue", lastId],
    queryFn: () => entryToOffer(lastId),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return { entry: stopped && data ? data : null, isPending };
}
