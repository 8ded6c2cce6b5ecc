import type { ReactElement } from "react";
import { Platform, Switch, type SwitchProps } from "react-native";

import { PressableSetting } from "@/src/components/settings/PressableSetting";
import type { SettingTextProps } from "@/src/components/settings/SettingText";
import { useAppTheme } from "@/src/components/theme";

interface Props extends SettingTextProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...text }: Props): ReactElement {
  const { colors } = useAppTheme();
  const ink = {
    thumbColor: value ? colors.primary : colors.outline,
    trackColor: { true: colors.outline, false: colors.surfaceVariant },
  };
  // Only a disabled input leaves the browser's focus order. Its colours stay as they are given.
  const web = { ...ink, activeThumbColor: colors.primary, disabled: true };
  return (
    <PressableSetting
      {...text}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      control={<Switch value={value} {...Platform.select<SwitchProps>({ android: ink, web })} />}
    />
  );
}
