import type { ReactElement } from "react";
import { IconButton } from "react-native-paper";

import { size, space } from "@/src/components/theme";

interface Props {
  icon: string;
  label: string;
  onPress: () => void;
  color?: string;
  /** The button's diameter. The icon grows with it. */
  target?: number;
}

export function IconAction(props: Props): ReactElement {
  const { icon, label, onPress, color, target = size.target } = props;
  return (
    <IconButton
      icon={icon}
      iconColor={color}
      size={target - 2 * space.m}
      accessibilityLabel={label}
      onPress={onPress}
      hitSlop={0}
      style={{ width: target, height: target, borderRadius: target / 2, margin: 0 }}
    />
  );
}
