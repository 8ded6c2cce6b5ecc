import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { useColorScheme, View } from "react-native";
import { PaperProvider, ThemeProvider } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";

import { Glyph } from "@/src/components/common/Glyph";
import { darkTheme, layout, lightTheme } from "@/src/components/theme";

export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  const animation = { scale: useReducedMotion() ? 0 : 1 };
  const backgroundColor = theme.colors.background;

  useEffect(() => void setBackgroundColorAsync(backgroundColor), [backgroundColor]);

  return (
    <PaperProvider theme={theme} settings={{ icon: (props) => <Glyph {...props} /> }}>
      {/* PaperProvider overwrites the animation scale of a theme that it is given. */}
      <ThemeProvider theme={{ ...theme, animation }}>
        <StatusBar style="auto" />
        <View role="main" style={[layout.fill, { backgroundColor }]}>
          {children}
        </View>
      </ThemeProvider>
    </PaperProvider>
  );
}
