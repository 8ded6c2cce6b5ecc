import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";

import { layout, radius, size, space } from "@/src/components/theme";
import { dismissNotice, useShownNotices } from "@/src/hooks/useNotices";
import type { Notice } from "@/src/services/notices";

/**
 * Shows the notices at the foot of its parent. Every screen puts one in the view that ends where
 * its controls begin, so that a toast never covers them.
 */
export function Toast({ clearance = 0 }: { clearance?: number }): ReactElement | null {
  const { message, offer } = useShownNotices();
  if (!useIsFocused()) return null;
  return (
    <View role="status" aria-live="polite" style={[styles.host, { bottom: clearance }]}>
      {message && <NoticeBar notice={message} />}
      {offer && <NoticeBar notice={offer} />}
    </View>
  );
}

function NoticeBar({ notice }: { notice: Notice }): ReactElement {
  const { action } = notice;
  return (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={() => dismissNotice(notice)}
      action={action && { label: action.label, onPress: action.run, contentStyle: styles.action }}
      wrapperStyle={[layout.column, styles.wrapper]}
      style={styles.bar}
      pointerEvents={action ? "auto" : "none"}
    >
      {notice.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", left: 0, right: 0, pointerEvents: "box-none" },
  wrapper: { position: "relative", paddingBottom: 0, paddingHorizontal: space.s },
  bar: { marginTop: 0, borderRadius: radius.card },
  action: { minHeight: size.target },
});
