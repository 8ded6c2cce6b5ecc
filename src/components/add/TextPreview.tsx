import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { Caption } from "@/src/components/common/Caption";
import { space, textStyles } from "@/src/components/theme";

const PREVIEW_CHARS = 1000;
const PREVIEW_LINES = 10;

/** Lays out only the opening, however long the text. */
export function TextPreview({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.preview}>
      <Caption>Preview · {text.length.toLocaleString("en")} characters</Caption>
      <Text numberOfLines={PREVIEW_LINES} style={textStyles.body}>
        {text.trimStart().slice(0, PREVIEW_CHARS)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: space.xs, marginTop: space.xs },
});
