import { Directory, File, Paths } from "expo-file-system";
import { z } from "zod";

/**
 * The share sheet hands over through a folder of files named TIME_ID.KIND. A "share" file holds
 * what was shared and is never changed. A "page" file may follow, with the text of a shared link.
 * Each is written as a "draft" and then renamed, so it is whole or absent.
 * Android's ShareActivity.kt writes the same "share" files.
 */
export type FileKind = "share" | "page" | "draft";

/** `id` becomes the item's id, which is what keeps a share from being imported twice. */
export interface InboxEntry {
  sharedAt: number;
  id: string;
}

export const shareSchema = z.object({ text: z.string(), title: z.string() });
export type Share = z.infer<typeof shareSchema>;

export const pageSchema = z.object({
  url: z.string(),
  title: z.string().nullable(),
  paragraphs: z.array(
    z.object({
      text: z.string(),
      readings: z
        .array(z.object({ start: z.number(), end: z.number(), spoken: z.string() }))
        .optional(),
    }),
  ),
});
export type SharedPage = z.infer<typeof pageSchema>;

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

export function writeToInbox(entry: InboxEntry, kind: "share", content: Share): void;
export function writeToInbox(entry: InboxEntry, kind: "page", content: SharedPage): void;
export function writeToInbox(entry: InboxEntry, kind: FileKind, content: object): void {
  inboxFolder().create({ idempotent: true });
  const draft = inboxFile(entry, "draft");
  draft.write(JSON.stringify(content));
  draft.rename(inboxFile(entry, kind).name);
}
