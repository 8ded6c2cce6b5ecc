import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import type { BacklogEntry } from "@/src/data/model";
import { queryKeys } from "@/src/data/queryClient";
import { moveItem } from "@/src/services/library/queue";
import { countBacklog, listBacklog, type BacklogFilter } from "@/src/storage/backlog";

const FIRST_PAGE = 30;

interface Backlog {
  /** Undefined until they have been read. */
  entries: BacklogEntry[] | undefined;
  failed: boolean;
  reload: () => void;
  loadMore: () => void;
  move: (from: number, to: number) => void;
}

export function useBacklog(filter: BacklogFilter): Backlog {
  const [limit, setLimit] = useState(FIRST_PAGE);
  const { data, isError, refetch } = useQuery({
    queryKey: [...queryKeys.backlog, "list", filter, limit],
    queryFn: () => listBacklog(filter, limit),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  // A dropped row must be in its new place in that very frame, long before the write is done.
  const [unsavedOrder, setUnsavedOrder] = useState<BacklogEntry[] | null>(null);
  const entries = unsavedOrder ?? data;

  return {
    entries,
    failed: isError,
    reload: () => void refetch(),
    loadMore: () => {
      if (data?.length === limit) setLimit(limit * 2);
    },
    move: (from, to) => {
      const entry = entries?.[from];
      if (!entry || from === to) return;
      const order = entries.filter((each) => each !== entry);
      order.splice(to, 0, entry);
      setUnsavedOrder(order);
      void moveItem(entry.item.id, order[to - 1]?.item.id ?? null).then(() =>
        setUnsavedOrder((latest) => (latest === order ? null : latest)),
      );
    },
  };
}

export function useBacklogCounts(): Record<BacklogFilter, number> | undefined {
  return useQuery({ queryKey: [...queryKeys.backlog, "counts"], queryFn: countBacklog }).data;
}
