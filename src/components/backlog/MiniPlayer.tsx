import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { formatTime } from "@/src/components/common/formatTime";
import { IconAction } from "@/src/components/common/IconAction";
import { ProgressLine } from "@/src/components/common/ProgressLine";
import { UserText } from "@/src/components/common/UserText";
import { layout, size, space, textStyles, useAppTheme } from "@/src/components/theme";
import { useAppNavigation } from "@/src/hooks/navigation";
import { progressAt } from "@/src/hooks/useEntryProgress";
import { usePlayer } from "@/src/hooks/usePlayer";
import { useSettings } from "@/src/hooks/useSettings";
import { player } from "@/src/services/player";
import { ticksToSeconds } from "@/src/text/timeline";

export function MiniPlayer(): ReactElement | null {
  const place = usePlayer((state) => (state.status === "stopped" ? null : state.place));
  const playing = usePlayer(({ status }) => status === "playing");
  const { rate } = useSettings();
  const { sources } = useAppTheme();
  const { left, right } = useSafeAreaInsets();
  const navigation = useAppNavigation();
  if (!place) return null;

  const { item } = place.track;
  const { solid, onSolid: color } = sources[item.sourceType];
  const { ticks, ticksHeard } = progressAt(place);
  const clock = (time: number): string => formatTime(ticksToSeconds(time, rate));
  return (
    <View
      testID="mini-player"
      style={{ backgroundColor: solid, paddingLeft: left, paddingRight: right }}
    >
      <View style={[layout.column, styles.bar]}>
        <TouchableRipple
          role="button"
          aria-label={`Open ${item.title}`}
          onPress={() => navigation.navigate("Reader", { itemId: item.id })}
          style={layout.fill}
        >
          <View style={styles.text}>
            <UserText numberOfLines={1} style={[textStyles.title, { color }]}>
              {item.title}
            </UserText>
            <Text style={[textStyles.caption, { color }]}>
              {clock(ticksHeard)} / {clock(ticks)}
            </Text>
          </View>
        </TouchableRipple>
        <IconAction icon="stop" label="Stop" color={color} onPress={() => player.stop()} />
        <IconAction
          icon={playing ? "pause" : "play"}
          label={playing ? "Pause" : "Play"}
          color={color}
          target={size.largeTarget}
          onPress={() => (playing ? player.pause() : player.play())}
        />
      </View>
      <ProgressLine done={ticksHeard} total={ticks} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", paddingRight: space.l },
  text: { paddingVertical: space.s, paddingLeft: space.l, paddingRight: space.xs },
});
