import type { ComponentProps, ReactElement } from "react";
import { Text } from "react-native-paper";

import { textStyles, useAppTheme } from "@/src/components/theme";

/** The grey line under a title. */
export function Caption({ style, ...props }: ComponentProps<typeof Text>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text {...props} style={[textStyles.caption, { color: colors.onSurfaceVariant }, style]} />
  );
}
