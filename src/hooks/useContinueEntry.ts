import { keepPreviousData, useQuery } from "@tanstack/react-query";

import type { BacklogEntry } from "@/src/data/model";
import { queryKeys } from "@/src/data/queryClient";
import { usePlayer } from "@/src/hooks/usePlayer";
import { getBacklogEntry, nextUnreadId } from "@/src/storage/backlog";

/** What to offer while nothing plays: the item last listened to, else the head of the queue. */
export function useContinueEntry(): { entry: BacklogEntry | null; isPending: boolean } {
  const stopped = usePlayer(({ status }) => status === "stopped");
  const lastId = usePlayer(({ place }) => place?.track.item.id);
  const { data, isPending } = useQuery({
    queryKey: [...queryKeys.backlog, "continue", lastId],
    queryFn: async () => {
      const itemId = lastId ?? (await nextUnreadId(null));
      return itemId === null ? null : getBacklogEntry(itemId);
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return { entry: stopped && data ? data : null, isPending };
}
