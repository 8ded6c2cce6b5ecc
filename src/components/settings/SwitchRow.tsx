import type { ReactElement } from "react";
import { Platform } from "react-native";
import { Switch } from "react-native-paper";

import { SettingRow } from "@/src/components/settings/SettingRow";
import type { SettingTextProps } from "@/src/components/settings/SettingText";
import { useAppTheme } from "@/src/components/theme";

interface Props extends SettingTextProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...text }: Props): ReactElement {
  const { colors, sources } = useAppTheme();
  const on = sources.txt.solid;
  const thumb = sources.txt.onSolid;
  // Only a disabled input leaves the browser's focus order. Its colours stay as they are given.
  const web = { disabled: true, activeTrackColor: on, activeThumbColor: thumb };
  return (
    <SettingRow
      {...text}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      control={
        <Switch
          value={value}
          thumbColor={thumb}
          trackColor={{ true: on, false: colors.outline }}
          {...(Platform.OS === "web" && web)}
        />
      }
    />
  );
}
