import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Voice } from "@/src/data/model";
import { queryKeys } from "@/src/data/queryClient";
import { useInFront } from "@/src/hooks/useInFront";
import { speechEngine } from "@/src/services/speech";

/** Asks again on coming to the front, since voices are added in the system's settings. */
export function useVoices(): UseQueryResult<Voice[]> {
  return useQuery({
    queryKey: queryKeys.voices,
    queryFn: () => speechEngine.listVoices(),
    staleTime: 0,
    enabled: useInFront(),
  });
}
