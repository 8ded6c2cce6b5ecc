import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { AddWays } from "@/src/components/add/AddWays";
import { ADD_BUTTON_CLEARANCE } from "@/src/components/backlog/AddButton";
import { Explanation } from "@/src/components/common/Explanation";
import { layout, space } from "@/src/components/theme";
import type { AddMode } from "@/src/hooks/navigation";

export function EmptyBacklog({ onChoose }: { onChoose: (mode: AddMode) => void }): ReactElement {
  return (
    <ScrollView contentContainerStyle={[layout.column, styles.content]}>
      <Explanation icon="headphones" title="Nothing saved yet">
        Save it now, hear it later.
      </Explanation>
      <AddWays onChoose={onChoose} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: space.l,
    paddingBottom: ADD_BUTTON_CLEARANCE,
  },
});
