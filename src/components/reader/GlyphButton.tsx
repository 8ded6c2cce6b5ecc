import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Glyph } from "@/src/components/common/Glyph";
import { size } from "@/src/components/theme";

interface Props {
  icon: ComponentProps<typeof Glyph>["name"];
  label: string;
  color: string;
  glyphSize: number;
  onPress: () => void;
}

/** A bare glyph, large enough to be hit on a walk. */
export function GlyphButton({ icon, label, color, glyphSize, onPress }: Props): ReactElement {
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      rippleColor={`${color}33`}
      onPress={onPress}
      style={styles.button}
    >
      <Glyph name={icon} size={glyphSize} color={color} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: size.playGlyphSmall,
    minHeight: size.playGlyphSmall,
    borderRadius: size.playGlyph,
    alignItems: "center",
    justifyContent: "center",
  },
});
