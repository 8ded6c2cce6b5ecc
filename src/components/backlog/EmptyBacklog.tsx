import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { AddWays } from "@/src/components/add/AddWays";
import { ADD_BUTTON_CLEARANCE } from "@/src/components/backlog/AddButton";
import { Explanation } from "@/src/components/common/Explanation";
import { layout, space } from "@/src/components/theme";
import { useAppNavigation } from "@/src/hooks/navigation";

export function EmptyBacklog(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScrollView contentContainerStyle={[layout.column, styles.content]}>
      <Explanation icon="headphones" title="Nothing saved yet">
        Keep what you mean to get to, and listen to it on the go.
      </Explanation>
      <AddWays onChoose={(mode) => navigation.navigate("Add", { mode })} />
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
