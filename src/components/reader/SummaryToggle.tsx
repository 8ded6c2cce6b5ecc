import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Segments } from "@/src/components/common/Segments";
import { SummaryOffer } from "@/src/components/reader/SummaryOffer";
import { layout, space } from "@/src/components/theme";
import type { SummaryState, Track, Variant } from "@/src/data/model";
import { useVariantChoice } from "@/src/hooks/useSummary";

const VARIANTS: { value: Variant; label: string }[] = [
  { value: "original", label: "Original" },
  { value: "summary", label: "10-minute version" },
];

interface Props {
  track: Track;
  state: SummaryState;
  onSwitch: (variant: Variant) => void;
}

export function SummaryToggle({ track, state, onSwitch }: Props): ReactElement {
  const [chosen, choose] = useVariantChoice(track.variant, state, onSwitch);
  const offered = state === "generating" || (chosen === "summary" && state !== "ready");
  return (
    <View style={[layout.column, styles.frame]}>
      <Segments label="Version" options={VARIANTS} value={chosen} onChange={choose} />
      {offered && <SummaryOffer itemId={track.item.id} state={state} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.s, paddingHorizontal: space.l, paddingBottom: space.s },
});
