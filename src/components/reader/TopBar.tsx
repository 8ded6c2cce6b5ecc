import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconAction } from "@/src/components/common/IconAction";
import { UserText } from "@/src/components/common/UserText";
import { layout, space, textStyles, useAppTheme } from "@/src/components/theme";
import type { Item } from "@/src/data/model";
import { useAppNavigation } from "@/src/hooks/navigation";

/** The way back, and the item's title once the page's own heading has scrolled away. */
export function TopBar({ item }: { item?: Item }): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useAppTheme();
  return (
    <View style={[layout.column, styles.bar]}>
      <IconAction
        icon="arrow-left"
        label="Go back"
        color={colors.onSurface}
        onPress={() => navigation.goBack()}
      />
      {item && (
        <UserText role="heading" numberOfLines={1} style={[textStyles.title, layout.fill]}>
          {item.title}
        </UserText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    padding: space.xs,
    paddingRight: space.l,
  },
});
