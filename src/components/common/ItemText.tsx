import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import { JapaneseText } from "@/src/components/common/JapaneseText";
import { useAppTheme } from "@/src/components/theme";
import type { ItemLanguage } from "@/src/data/model";

type Props = TextProps & { language: ItemLanguage };

/** Words of the item itself, in the glyphs of their language. */
export function ItemText({ language, style, ...props }: Props): ReactElement {
  const { colors } = useAppTheme();
  const Face = language === "en" ? Text : JapaneseText;
  return <Face {...props} style={[{ color: colors.onSurface }, style]} />;
}
