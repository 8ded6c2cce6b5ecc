import type { Item } from "@/src/data/model";
import { hapticTap } from "@/src/services/haptics";
import { deleteItem } from "@/src/services/library/deletion";
import { setReadState } from "@/src/services/library/queue";

export interface RowAction {
  label: string;
  icon: string;
  run: () => void;
}

/** One definition serves the swipes, the row's menu and the screen reader's actions. */
export interface RowActions {
  toggleRead: RowAction;
  remove: RowAction;
  all: RowAction[];
}

export interface RowPosition {
  first: boolean;
  last: boolean;
  moveBy: (steps: number) => void;
}

export function rowActions(item: Item, { first, last, moveBy }: RowPosition): RowActions {
  const opposite = item.readState === "read" ? "unread" : "read";
  const toggleRead = {
    label: `Mark as ${opposite}`,
    icon: opposite === "read" ? "check" : "undo-variant",
    run: () => void setReadState(item.id, opposite),
  };
  const remove = {
    label: "Delete",
    icon: "trash-can-outline",
    run: () => void deleteItem(item.id),
  };
  const move = (direction: "up" | "down"): RowAction => ({
    label: `Move ${direction}`,
    icon: `arrow-${direction}`,
    run: () => {
      hapticTap();
      moveBy(direction === "up" ? -1 : 1);
    },
  });
  const moves = [...(first ? [] : [move("up")]), ...(last ? [] : [move("down")])];
  return { toggleRead, remove, all: [toggleRead, ...moves, remove] };
}
