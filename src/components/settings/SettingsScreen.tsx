import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Panel } from "@/src/components/common/Panel";
import { Screen } from "@/src/components/common/Screen";
import { SectionTitle } from "@/src/components/common/SectionTitle";
import { Segments } from "@/src/components/common/Segments";
import { DeleteReadRow } from "@/src/components/settings/DeleteReadRow";
import { PrivacyStatement } from "@/src/components/settings/PrivacyStatement";
import { SettingText } from "@/src/components/settings/SettingText";
import { SwitchRow } from "@/src/components/settings/SwitchRow";
import { layout, space } from "@/src/components/theme";
import type { Variant } from "@/src/data/model";
import { useSettings } from "@/src/hooks/useSettings";
import { changeSettings } from "@/src/services/library/settings";

const VIEWS: { value: Variant; label: string }[] = [
  { value: "original", label: "Original" },
  { value: "summary", label: "Summary" },
];

export function SettingsScreen(): ReactElement {
  const settings = useSettings();
  return (
    <Screen title="Settings">
      <ScrollView contentContainerStyle={[layout.column, styles.content]}>
        <View style={styles.rows}>
          <SwitchRow
            title="Auto-continue"
            explanation="When an item ends, go on to the next unread one."
            value={settings.autoContinue}
            onChange={(autoContinue) => void changeSettings({ autoContinue })}
          />
          <SwitchRow
            title="Auto-mark as read"
            explanation="Move an item to Read once you have heard it to the end."
            value={settings.autoMarkRead}
            onChange={(autoMarkRead) => void changeSettings({ autoMarkRead })}
          />
          <Panel style={styles.view}>
            <SettingText
              title="Default view"
              explanation="Which text an item starts in, once it has a summary."
            />
            <Segments
              label="Default view"
              options={VIEWS}
              value={settings.defaultVariant}
              onChange={(defaultVariant) => void changeSettings({ defaultVariant })}
            />
          </Panel>
          <DeleteReadRow />
        </View>
        <SectionTitle>Privacy</SectionTitle>
        <PrivacyStatement />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.l, paddingBottom: space.l },
  rows: { gap: space.m },
  view: { gap: space.m, padding: space.l },
});
