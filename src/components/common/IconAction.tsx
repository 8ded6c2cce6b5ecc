import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "react-native-paper";

import { size } from "@/src/components/theme";

interface Props {
  icon: string;
  label: string;
  onPress: () => void;
  color?: string;
  iconSize?: number;
}

/** An icon button with a name and a full-size target. */
export function IconAction({ icon, label, onPress, color, iconSize }: Props): ReactElement {
  return (
    <IconButton
      icon={icon}
      iconColor={color}
      size={iconSize}
      accessibilityLabel={label}
      onPress={onPress}
      hitSlop={0}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: size.target, height: size.target, borderRadius: size.target / 2, margin: 0 },
});
