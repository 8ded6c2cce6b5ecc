import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { InteractionManager, Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { AppearanceProvider } from "@/app/AppearanceProvider";
import { RootStack } from "@/app/RootStack";
import { StartupGate } from "@/src/components/startup/StartupGate";
import { queryClient } from "@/src/data/queryClient";

const FRAME_MS = 16;

// Without a deadline, a list draws more rows only once the browser is idle, seconds after a scroll.
if (Platform.OS === "web") InteractionManager.setDeadline(FRAME_MS);

export function App(): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <AppearanceProvider>
            <StartupGate>
              <RootStack />
            </StartupGate>
          </AppearanceProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
