import { useEffect } from "react";
import { useStore } from "zustand";

import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useInFront } from "@/src/hooks/useInFront";
import { noticeStore, type Notice } from "@/src/services/notices";

const OFFER_MS = 6000;
const HURRIED_MS = 1000;
const GLANCE_MS = 3000;
const READING_MS_PER_CHAR = 40;

/** Notices wait in two lines, so that an offer such as Undo neither waits nor holds others up. */
function useNoticeLines(): { messages: Notice[]; offers: Notice[] } {
  const notices = useStore(noticeStore, (state) => state.notices);
  return {
    messages: notices.filter((notice) => !notice.action),
    offers: notices.filter((notice) => notice.action),
  };
}

export function useShownNotices(): { message?: Notice; offer?: Notice } {
  const { messages, offers } = useNoticeLines();
  return { message: messages[0], offer: offers.at(-1) };
}

export function dismissNotice(notice: Notice): void {
  noticeStore.setState(({ notices }) => ({ notices: notices.filter((each) => each !== notice) }));
}

/** Ends each notice once it has had its time in front of the listener. Used once, at the root. */
export function useNoticeExpiry(): void {
  const { messages, offers } = useNoticeLines();
  useExpiry(messages[0], messageMs(messages));
  // Undo is about the latest deed, so a newer offer ends the one before it.
  useExpiry(offers[0], offers.length > 1 ? 0 : OFFER_MS);
}

function messageMs([shown, next]: Notice[]): number {
  if (!shown) return 0;
  return shown.message.length * READING_MS_PER_CHAR + (next ? HURRIED_MS : GLANCE_MS);
}

function useExpiry(waiting: Notice | undefined, afterMs: number): void {
  const notice = useInFront() ? waiting : undefined;
  useAnnouncement(notice?.message);
  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(() => {
      if (!noticeStore.getState().notices.includes(notice)) return;
      dismissNotice(notice);
      notice.onLapse?.();
    }, afterMs);
    return () => clearTimeout(timer);
  }, [notice, afterMs]);
}
