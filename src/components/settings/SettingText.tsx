import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { Caption } from "@/src/components/common/Caption";
import { space, textStyles } from "@/src/components/theme";

export interface SettingTextProps {
  title: string;
  explanation: string;
}

export function SettingText({ title, explanation }: SettingTextProps): ReactElement {
  return (
    <View style={styles.text}>
      <Text style={textStyles.title}>{title}</Text>
      <Caption>{explanation}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1, gap: space.xs },
});
