import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { startApp } from "@/src/services/startup";

export function useStartup(): UseQueryResult<true> {
  return useQuery({ queryKey: ["startup"], queryFn: () => startApp().then(() => true as const) });
}
