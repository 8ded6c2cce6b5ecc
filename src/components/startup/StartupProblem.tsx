import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { ActionButton } from "@/src/components/common/ActionButton";
import { Explanation } from "@/src/components/common/Explanation";
import { layout, space } from "@/src/components/theme";
import { messageOf } from "@/src/data/userError";
import { DatabaseUnavailable } from "@/src/storage/database";

const HEADINGS: Record<DatabaseUnavailable["reason"], { icon: string; title: string }> = {
  damaged: { icon: "database-alert-outline", title: "Your backlog can't be opened" },
  newer: { icon: "update", title: "Time for an update" },
  openElsewhere: { icon: "tab", title: "One tab at a time" },
  unknown: { icon: "alert-circle-outline", title: "The app could not start" },
};

interface Props {
  error: Error;
  onRetry: () => void;
}

export function StartupProblem({ error, onRetry }: Props): ReactElement {
  const reason = error instanceof DatabaseUnavailable ? error.reason : "unknown";
  return (
    <SafeAreaView style={layout.fill}>
      <ScrollView contentContainerStyle={[layout.column, styles.content]}>
        <Explanation {...HEADINGS[reason]} level={1}>
          {messageOf(error, "Nothing that you saved has been changed.")}
        </Explanation>
        <ActionButton mode="contained" onPress={onRetry}>
          Try again
        </ActionButton>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", alignItems: "center", padding: space.l },
});
