import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/src/data/queryClient";
import { startApp } from "@/src/services/startup";

export function useStartup(): UseQueryResult<true> {
  return useQuery({
    queryKey: queryKeys.startup,
    queryFn: () => startApp().then(() => true as const),
  });
}
