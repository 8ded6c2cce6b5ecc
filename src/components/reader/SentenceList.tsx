import { FlashList } from "@shopify/flash-list";
import { useEffectEvent, useLayoutEffect, useMemo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SentenceRow } from "@/src/components/reader/SentenceRow";
import { useFollowScroll } from "@/src/components/reader/useFollowScroll";
import { size, space } from "@/src/components/theme";
import type { Place, Sentence } from "@/src/data/model";
import type { ReaderControls } from "@/src/hooks/useReaderControls";
import type { SentenceWindow } from "@/src/hooks/useSentenceWindow";
import { useSettings } from "@/src/hooks/useSettings";
import { ticksToSeconds } from "@/src/text/timeline";

/** The heading is a row, since FlashList keeps the page still only when rows come in above. */
type Row = Sentence | "heading";

interface Props {
  place: Place;
  controls: ReaderControls;
  sentences: Sentence[];
  openingIndex: number;
  pages: SentenceWindow;
  heading: ReactElement;
  onHeadingInView: (inView: boolean) => void;
}

export function SentenceList(props: Props): ReactElement {
  const { place, controls, sentences, openingIndex, pages, heading, onHeadingInView } = props;
  const { playing, following } = controls;
  const { index, tickStart, tickEnd } = place.sentence;
  const { rate } = useSettings();

  const firstIndex = sentences[0]?.index ?? 0;
  const rows = useMemo<Row[]>(
    () => (firstIndex === 0 ? ["heading", ...sentences] : sentences),
    [firstIndex, sentences],
  );
  const rowOf = (sentenceIndex: number): number =>
    sentenceIndex - firstIndex + rows.length - sentences.length;
  // An item that has not been begun is shown from its heading.
  const restingRow = index === 0 && !playing ? rowOf(0) - 1 : rowOf(index);
  const [openingRow] = useState(openingIndex === 0 ? 0 : rowOf(openingIndex));

  // A list that opens at its top, or is too short to scroll, sends no scroll event.
  const tellOpening = useEffectEvent(() => onHeadingInView(firstIndex === 0));
  useLayoutEffect(() => tellOpening(), []);

  const followProps = useFollowScroll<Row>({
    row: following ? restingRow : null,
    speakingMs: playing ? ticksToSeconds(tickEnd - tickStart, rate) * 1000 : null,
    openingRow,
    onOutOfReach: pages.reopen,
    onScroll(offset, byListener) {
      if (byListener) controls.setFollowing(false);
      onHeadingInView(firstIndex === 0 && offset < size.target);
    },
  });

  return (
    <FlashList
      {...followProps}
      data={rows}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={({ item: row }) =>
        row === "heading" ? (
          heading
        ) : (
          <SentenceRow
            sentence={row}
            sourceType={place.track.item.sourceType}
            current={row.index === index}
            marked={row.index === index && !playing}
            onPress={controls.playFrom}
          />
        )
      }
      onStartReached={following ? undefined : pages.growBack}
      onStartReachedThreshold={1}
      onEndReached={pages.growOn}
      onEndReachedThreshold={3}
      contentContainerStyle={styles.content}
    />
  );
}

function keyOf(row: Row): string {
  return row === "heading" ? row : String(row.index);
}

function typeOf(row: Row): string {
  return row === "heading" ? row : "sentence";
}

const styles = StyleSheet.create({
  // Room for the last sentence to clear the button that floats over the page.
  content: { paddingBottom: size.target + space.xl },
});
