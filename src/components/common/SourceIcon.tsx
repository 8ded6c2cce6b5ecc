import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "react-native-paper";

import { radius, size, useAppTheme } from "@/src/components/theme";
import type { SourceType } from "@/src/data/model";

const ICONS: Record<SourceType, string> = {
  web: "web",
  pdf: "file-pdf-box",
  txt: "file-document-outline",
  paste: "clipboard-text-outline",
};

export function SourceIcon({ type }: { type: SourceType }): ReactElement {
  const { soft, accent } = useAppTheme().sources[type];
  return (
    <View style={[styles.tile, { backgroundColor: soft }]}>
      <Icon source={ICONS[type]} size={size.icon} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
  },
});
