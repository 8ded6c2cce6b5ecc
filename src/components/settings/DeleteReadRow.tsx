import { useState, type ReactElement } from "react";
import { Icon } from "react-native-paper";

import { ConfirmSheet } from "@/src/components/common/ConfirmSheet";
import { PressableSetting } from "@/src/components/settings/PressableSetting";
import { size, useAppTheme } from "@/src/components/theme";
import { useBacklogCounts } from "@/src/hooks/useBacklog";
import { deleteReadItems } from "@/src/services/library/deletion";

export function DeleteReadRow(): ReactElement {
  const { colors } = useAppTheme();
  const [asking, setAsking] = useState(false);
  const count = useBacklogCounts()?.read ?? 0;
  const items = count === 1 ? "1 read item" : `${count} read items`;

  return (
    <>
      <PressableSetting
        title="Delete all read items"
        explanation={count > 0 ? `Erase ${items} from this device.` : "You have no read items."}
        disabled={count === 0}
        onPress={() => setAsking(true)}
        control={
          <Icon
            source="trash-can-outline"
            size={size.icon}
            color={count > 0 ? colors.error : colors.onSurfaceDisabled}
          />
        }
      />
      <ConfirmSheet
        visible={asking}
        question={`Delete ${items}?`}
        consequence="The text, summaries and progress are erased from this device. This cannot be undone."
        confirmLabel="Delete"
        onConfirm={() => void deleteReadItems()}
        onDismiss={() => setAsking(false)}
      />
    </>
  );
}
