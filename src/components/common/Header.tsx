import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconAction } from "@/src/components/common/IconAction";
import { layout, size, space, textStyles } from "@/src/components/theme";

interface Props {
  title: string;
  onClose?: () => void;
}

export function Header({ title, onClose }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[layout.column, styles.bar, { marginTop: top + space.s }]}>
      <Text role="heading" style={[textStyles.headline, layout.fill]}>
        {title}
      </Text>
      {onClose && <IconAction icon="close" label="Close" onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: size.target,
    marginBottom: space.xs,
    paddingLeft: space.l,
    paddingRight: space.xs,
  },
});
