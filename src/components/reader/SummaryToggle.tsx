import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { SummaryOffer } from "@/src/components/reader/SummaryOffer";
import { layout, radius, size, space, textStyles, useAppTheme } from "@/src/components/theme";
import { variantSchema, type SummaryState, type Track, type Variant } from "@/src/data/model";
import { useVariantChoice } from "@/src/hooks/useSummary";

const NAMES: Record<Variant, string> = { original: "Original", summary: "10-minute version" };

interface Props {
  track: Track;
  state: SummaryState;
  onSwitch: (variant: Variant) => void;
}

export function SummaryToggle({ track, state, onSwitch }: Props): ReactElement {
  const { colors, sources } = useAppTheme();
  const { solid, onSolid } = sources[track.item.sourceType];
  const [chosen, choose] = useVariantChoice(track.variant, state, onSwitch);
  const offered = state === "generating" || (chosen === "summary" && state !== "ready");
  return (
    <View style={[layout.column, styles.frame]}>
      <View role="tablist" style={[styles.toggle, { backgroundColor: colors.background }]}>
        {variantSchema.options.map((variant) => (
          <Pressable
            key={variant}
            role="tab"
            aria-selected={variant === chosen}
            onPress={() => choose(variant)}
            style={({ pressed }) => [
              styles.option,
              pressed && { backgroundColor: colors.surfaceVariant },
              variant === chosen && { backgroundColor: solid },
            ]}
          >
            <Text
              maxFontSizeMultiplier={1.3}
              style={[textStyles.caption, styles.name, variant === chosen && { color: onSolid }]}
            >
              {NAMES[variant]}
            </Text>
          </Pressable>
        ))}
      </View>
      {offered && <SummaryOffer itemId={track.item.id} state={state} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.s, paddingHorizontal: space.l, paddingBottom: space.s },
  toggle: { flexDirection: "row", borderRadius: radius.card },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.target,
    justifyContent: "center",
    paddingHorizontal: space.s,
    borderRadius: radius.card,
  },
  name: { fontWeight: "700", textAlign: "center" },
});
