import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { ActionButton } from "@/src/components/common/ActionButton";
import { ItemHeading } from "@/src/components/reader/ItemHeading";
import { Problem } from "@/src/components/reader/Problem";
import type { Item } from "@/src/data/model";
import { useAppNavigation } from "@/src/hooks/navigation";
import { retryItem } from "@/src/services/intake/addLink";
import { deleteItem } from "@/src/services/library/deletion";
import { notifyFailure } from "@/src/services/notices";

const PENDING = {
  icon: "clock-outline",
  title: "Waiting for the page",
  advice: "It is fetched again when the app opens and when the connection returns.",
} as const;

const FAILED_LINK = {
  icon: "alert-circle-outline",
  title: "This page could not be read",
  advice: "Try again, or copy its text in your browser and paste that instead.",
} as const;

const FAILED_FILE = {
  icon: "alert-circle-outline",
  title: "This file could not be read",
  advice: "Import a copy whose text can be selected, or paste the text instead.",
} as const;

/** A pending or failed item: why it cannot be heard, and what to do next. */
export function UnreadyItem({ item }: { item: Item }): ReactElement {
  const navigation = useAppNavigation();
  const retry = useMutation({
    mutationFn: () => retryItem(item.id),
    onError: (error) => notifyFailure(error, "The page could not be fetched."),
  });
  const isLink = item.sourceUrl !== null;
  const failure = isLink ? FAILED_LINK : FAILED_FILE;
  const { icon, title, advice } = item.status === "pending" ? PENDING : failure;

  function remove(): void {
    navigation.goBack();
    void deleteItem(item.id);
  }

  return (
    <ScrollView>
      <ItemHeading item={item} />
      <Problem icon={icon} title={title} lines={[item.errorMessage, advice]}>
        {isLink && (
          <ActionButton
            mode="contained"
            loading={retry.isPending}
            disabled={retry.isPending}
            onPress={() => retry.mutate()}
          >
            Retry
          </ActionButton>
        )}
        <ActionButton mode="outlined" onPress={remove}>
          Delete
        </ActionButton>
      </Problem>
    </ScrollView>
  );
}
