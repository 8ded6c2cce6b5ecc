import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";

import { glyphFont } from "@/src/components/common/Glyph";
import { StartupProblem } from "@/src/components/startup/StartupProblem";
import { useStartup } from "@/src/hooks/useStartup";

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the database is open and the icons are loaded. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const [fontLoaded, fontError] = useFonts(glyphFont);
  const { isPending, error, refetch } = useStartup();
  const settled = !isPending && (fontLoaded || fontError !== null);

  useEffect(() => {
    if (settled) SplashScreen.hide();
  }, [settled]);

  if (!settled) return null;
  return error ? <StartupProblem error={error} onRetry={() => void refetch()} /> : children;
}
