import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconAction } from "@/src/components/common/IconAction";
import { layout, size, space, textStyles } from "@/src/components/theme";

interface Props {
  title: string;
  onBack?: () => void;
}

export function Header({ title, onBack }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={[layout.column, styles.bar, onBack && styles.withBack, { marginTop: top + space.s }]}
    >
      {onBack && <IconAction icon="arrow-left" label="Go back" onPress={onBack} />}
      <Text role="heading" style={[textStyles.headline, layout.fill]}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: size.target,
    marginBottom: space.xs,
    paddingHorizontal: space.l,
  },
  withBack: { paddingLeft: space.xs },
});
