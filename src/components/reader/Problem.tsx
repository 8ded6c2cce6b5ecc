import type { ComponentProps, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { Glyph } from "@/src/components/common/Glyph";
import { layout, radius, size, space, textStyles, useAppTheme } from "@/src/components/theme";

interface Props {
  icon: ComponentProps<typeof Glyph>["name"];
  title: string;
  /** The reason, and what to do next. */
  lines?: (string | null)[];
  children?: ReactNode;
}

/** Stands where the text would be. */
export function Problem({ icon, title, lines = [], children }: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[layout.column, styles.frame]}>
      <View style={[styles.card, { backgroundColor: colors.background }]}>
        <View style={styles.titleRow}>
          <Glyph name={icon} size={size.icon} color={colors.onSurface} />
          <Text style={[textStyles.title, layout.fill]}>{title}</Text>
        </View>
        {lines.filter(Boolean).map((line) => (
          <Text key={line} style={textStyles.body}>
            {line}
          </Text>
        ))}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: space.l },
  card: { gap: space.m, padding: space.l, borderRadius: radius.card },
  titleRow: { flexDirection: "row", alignItems: "center", gap: space.s },
});
