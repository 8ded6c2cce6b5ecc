import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { rowActions, type RowPosition } from "@/src/components/backlog/rowActions";
import { RowContent } from "@/src/components/backlog/RowContent";
import { RowMenu } from "@/src/components/backlog/RowMenu";
import { SwipeActions } from "@/src/components/backlog/SwipeActions";
import { radius, space, useAppTheme } from "@/src/components/theme";
import type { BacklogEntry } from "@/src/data/model";
import { useAppNavigation } from "@/src/hooks/navigation";
import { useSwipeGuard } from "@/src/hooks/useSwipeGuard";

const LONG_PRESS_MS = 350;

interface Props extends RowPosition {
  entry: BacklogEntry;
  lifted: boolean;
  onLift: () => void;
}

export function BacklogRow({ entry, lifted, onLift, ...position }: Props): ReactElement {
  const { item } = entry;
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  const { toggleRead, remove, all } = rowActions(item, position);
  const swipeGuard = useSwipeGuard();
  const open = (): void => navigation.navigate("Reader", { itemId: item.id });
  return (
    <View style={[styles.cell, lifted && styles.lifted]}>
      <SwipeActions
        toRight={toggleRead}
        toLeft={remove}
        enabled={!lifted}
        onSwipeStart={swipeGuard.onSwipe}
      >
        <View
          onStartShouldSetResponderCapture={swipeGuard.onTouch}
          style={{ backgroundColor: colors.surface }}
        >
          <TouchableRipple
            testID="item-row"
            role="button"
            accessibilityActions={all.map(({ label }) => ({ name: label, label }))}
            onAccessibilityAction={({ nativeEvent }) =>
              all.find(({ label }) => label === nativeEvent.actionName)?.run()
            }
            onPress={() => swipeGuard.unlessSwiped(open)}
            onLongPress={onLift}
            delayLongPress={LONG_PRESS_MS}
          >
            <RowContent entry={entry} />
          </TouchableRipple>
          <View style={styles.menu}>
            <RowMenu title={item.title} actions={all} />
          </View>
        </View>
      </SwipeActions>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { marginHorizontal: space.l, marginBottom: space.m, borderRadius: radius.card },
  lifted: { transform: [{ scale: 1.03 }], boxShadow: "0 4px 16px rgba(0, 0, 0, 0.3)" },
  menu: { position: "absolute", top: space.m, right: 0 },
});
