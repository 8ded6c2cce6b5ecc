import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

interface Props {
  /** From 0 to 1. */
  fraction: number;
  color: string;
}

export function ProgressLine({ fraction, color }: Props): ReactElement {
  return (
    <View
      role="progressbar"
      aria-label="Progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.line}
    >
      <View style={[StyleSheet.absoluteFill, styles.track, { backgroundColor: color }]} />
      <View style={[styles.line, { width: `${fraction * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { height: 4, borderRadius: 2, overflow: "hidden" },
  track: { opacity: 0.2 },
});
