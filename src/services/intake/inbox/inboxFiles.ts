import { Directory, File, Paths } from "expo-file-system";

/**
 * The share sheet hands over through a folder of files named TIME_ID.KIND. A "share" file holds the
 * shared text or link, as it came. A "page" file may follow, with the article behind the link.
 * Each is written as a "draft" and then renamed, so it is whole or absent, and neither is ever
 * changed, so the two sides need no lock. Android's ShareActivity.kt writes "share" files too.
 */
export type FileKind = "share" | "page" | "draft";

/** `id` becomes the item's id, which is what keeps a share from being imported twice. */
export interface InboxEntry {
  sharedAt: number;
  id: string;
}

const FILE_NAME = /^(\d+)_([\da-f-]{36})\.(?:share|page|draft)$/;

/** In the App Group on iOS, where the sheet is another program; Android has no such group. */
function inboxFolder(): Directory {
  const [appGroup] = Object.values(Paths.appleSharedContainers);
  return new Directory(appGroup ?? Paths.document, "inbox");
}

export function inboxFile({ sharedAt, id }: InboxEntry, kind: FileKind): File {
  return new File(inboxFolder(), `${sharedAt}_${id}.${kind}`);
}

/** Oldest first. */
export function listInbox(): InboxEntry[] {
  const folder = inboxFolder();
  if (!folder.exists) return [];
  const entries = new Map<string, InboxEntry>();
  for (const { name } of folder.list()) {
    const [, time, id] = FILE_NAME.exec(name) ?? [];
    if (id !== undefined) entries.set(id, { sharedAt: Number(time), id });
  }
  return [...entries.values()].sort((a, b) => a.sharedAt - b.sharedAt);
}

export function writeToInbox(entry: InboxEntry, kind: "share" | "page", content: string): void {
  inboxFolder().create({ idempotent: true });
  const draft = inboxFile(entry, "draft");
  draft.write(content);
  draft.rename(inboxFile(entry, kind).name);
}
