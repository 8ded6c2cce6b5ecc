import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { Caption } from "@/src/components/common/Caption";
import { Panel } from "@/src/components/common/Panel";
import { space, textStyles } from "@/src/components/theme";

const POINTS = [
  {
    lead: "What is stored.",
    text: "The title, text, address or file name, dates and summary of each item, your place in it, and your settings. Deleting an item erases all that was stored for it.",
  },
  {
    lead: "What is requested.",
    text: "The only request the app ever makes is for a web page that you saved. Speech and summaries are made on this device. There is no account, no analytics and no advertising.",
  },
  {
    lead: "Nothing is backed up.",
    text: "Your items stay out of iCloud and Android backups, so a new phone starts empty.",
  },
];

export function PrivacyStatement(): ReactElement {
  return (
    <Panel style={styles.panel}>
      <Text style={textStyles.title}>No data leaves this device</Text>
      {POINTS.map(({ lead, text }) => (
        <Caption key={lead}>
          <Text style={styles.lead}>{lead}</Text> {text}
        </Caption>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.s, padding: space.l },
  lead: { fontWeight: "700" },
});
