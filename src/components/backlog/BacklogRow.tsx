import { useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { rowActions, type RowPosition } from "@/src/components/backlog/rowActions";
import { RowContent } from "@/src/components/backlog/RowContent";
import { RowMenu } from "@/src/components/backlog/RowMenu";
import { SwipeActions } from "@/src/components/backlog/SwipeActions";
import { layout, radius, space, useAppTheme } from "@/src/components/theme";
import type { BacklogEntry } from "@/src/data/model";
import { useAppNavigation } from "@/src/hooks/navigation";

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
  // A mouse that lets go of a swiped row also clicks it.
  const swiped = useRef(false);
  return (
    <View style={[styles.cell, lifted && styles.lifted]}>
      <SwipeActions
        toRight={toggleRead}
        toLeft={remove}
        enabled={!lifted}
        onSwipeStart={() => (swiped.current = true)}
      >
        <View style={[styles.card, { backgroundColor: colors.surface }]}>
          <TouchableRipple
            testID="item-row"
            role="button"
            accessibilityActions={all.map(({ label }) => ({ name: label, label }))}
            onAccessibilityAction={({ nativeEvent }) =>
              all.find(({ label }) => label === nativeEvent.actionName)?.run()
            }
            onPressIn={() => (swiped.current = false)}
            onPress={() => swiped.current || navigation.navigate("Reader", { itemId: item.id })}
            onLongPress={onLift}
            delayLongPress={LONG_PRESS_MS}
            style={layout.fill}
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
  card: { flexDirection: "row" },
  menu: { paddingTop: space.m },
});
