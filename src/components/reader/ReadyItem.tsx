import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Caption } from "@/src/components/common/Caption";
import { ItemHeading } from "@/src/components/reader/ItemHeading";
import { PlayerBlock } from "@/src/components/reader/PlayerBlock";
import { SummaryToggle } from "@/src/components/reader/SummaryToggle";
import { TextPage } from "@/src/components/reader/TextPage";
import { TopBar } from "@/src/components/reader/TopBar";
import { layout, size, useAppTheme } from "@/src/components/theme";
import type { Place } from "@/src/data/model";
import { useReaderControls } from "@/src/hooks/useReaderControls";
import { useSummaryState } from "@/src/hooks/useSummary";

const NO_SUMMARIES =
  "Summaries are not available on this device: it has no supported language model.";

/** The text above the player, or beside it on a screen that is wide and low. */
export function ReadyItem({ place }: { place: Place }): ReactElement {
  const { track } = place;
  const { item } = track;
  const { colors } = useAppTheme();
  const controls = useReaderControls(place);
  const summary = useSummaryState(track);
  const [headingInView, setHeadingInView] = useState(place.sentence.index === 0);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const beside = width > height && height < size.lowScreen;

  return (
    <View style={[layout.fill, beside && styles.beside]}>
      <View style={[layout.fill, { paddingLeft: insets.left, paddingTop: insets.top }]}>
        <View style={[styles.head, !headingInView && { borderColor: colors.outlineVariant }]}>
          <TopBar item={headingInView ? undefined : item} />
          {summary && summary !== "unsupported" && (
            <SummaryToggle
              key={item.id}
              track={track}
              state={summary}
              onSwitch={controls.switchVariant}
            />
          )}
        </View>
        <TextPage
          key={`${item.id} ${track.variant}`}
          place={place}
          controls={controls}
          onHeadingInView={setHeadingInView}
          heading={
            summary === undefined ? null : (
              <ItemHeading item={item}>
                {summary === "unsupported" && <Caption>{NO_SUMMARIES}</Caption>}
              </ItemHeading>
            )
          }
        />
      </View>
      <PlayerBlock place={place} controls={controls} beside={beside} />
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: "row" },
  head: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: "transparent" },
});
