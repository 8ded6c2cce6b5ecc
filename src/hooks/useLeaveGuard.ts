import { usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";

import { useAppNavigation } from "@/src/hooks/navigation";

export interface LeaveGuard {
  asking: boolean;
  leave: () => void;
  stay: () => void;
}

/** Holds back any way of leaving the screen while `guarded`, until the listener has answered. */
export function useLeaveGuard(guarded: boolean): LeaveGuard {
  const navigation = useAppNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(guarded, ({ data }) => setHeld(data.action));
  return {
    asking: held !== null,
    leave: () => held && navigation.dispatch(held),
    stay: () => setHeld(null),
  };
}
