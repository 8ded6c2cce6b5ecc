import type { ComponentProps, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CardButton } from "@/src/components/common/CardButton";
import { Panel } from "@/src/components/common/Panel";
import { SettingText, type SettingTextProps } from "@/src/components/settings/SettingText";
import { space } from "@/src/components/theme";

type Props = SettingTextProps &
  Omit<ComponentProps<typeof CardButton>, "children"> & { control: ReactNode };

/** The whole row is the target. The control at its right only shows the state. */
export function PressableSetting({
  title,
  explanation,
  control,
  ...touchable
}: Props): ReactElement {
  return (
    <Panel>
      <CardButton aria-label={title} accessibilityHint={explanation} {...touchable}>
        <View style={styles.row}>
          <SettingText title={title} explanation={explanation} />
          <View aria-hidden pointerEvents="none">
            {control}
          </View>
        </View>
      </CardButton>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.l, padding: space.l },
});
