import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Caption } from "@/src/components/common/Caption";
import { space } from "@/src/components/theme";

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Caption role="heading" aria-level={2} style={styles.title}>
      {children}
    </Caption>
  );
}

const styles = StyleSheet.create({
  title: { fontWeight: "700", paddingTop: space.l, paddingBottom: space.s },
});
