import { createStore } from "zustand/vanilla";

import { messageOf } from "@/src/data/userError";

/** A toast. It waits here until a screen has shown it, so none is lost while the phone is locked. */
export interface Notice {
  message: string;
  action?: { label: string; run: () => void };
  /** Called when the notice leaves without its action having run. */
  onLapse?: () => void;
}

export const noticeStore = createStore<{ notices: Notice[] }>(() => ({ notices: [] }));

/** A repeat takes the place of the message that still waits, so that none pile up in a pocket. */
export function notify(notice: Notice): void {
  const stays = ({ message, action }: Notice): boolean => !!action || message !== notice.message;
  noticeStore.setState(({ notices }) => ({ notices: [...notices.filter(stays), notice] }));
}

export function notifyFailure(error: unknown, fallback: string): void {
  notify({ message: messageOf(error, fallback) });
}
