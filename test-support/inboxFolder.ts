/**
 * expo-file-system's native module on a real temporary folder, as far as the inbox uses it:
 * jest.mock("@/node_modules/expo-file-system/src/ExpoFileSystem", () =>
 *   jest.requireActual("@/test-support/inboxFolder").nativeFileSystem);
 */
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { TextDecoder } from "node:util";
import { Platform } from "react-native";

const isIos = Platform.OS === "ios";
const root = path.join(tmpdir(), `inbox-test-${process.pid}`);
const documents = path.join(root, "documents");
const appGroup = path.join(root, "group");

export const inboxPath = path.join(isIos ? appGroup : documents, "inbox");

/** Throw from one of these to fail the call, as a full disk or a kill would. */
export const diskHooks = { beforeWrite: jest.fn(), beforeDelete: jest.fn() };

class Entry {
  constructor(uri) {
    this.path = uri.startsWith("file:") ? fileURLToPath(uri) : uri;
  }
  validatePath() {}
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get exists() {
    return fs.existsSync(this.path);
  }
}

class FileSystemFile extends Entry {
  /** Not atomic: a failed write leaves a part behind. */
  write(content) {
    fs.writeFileSync(this.path, content.slice(0, content.length / 2));
    diskHooks.beforeWrite(content);
    fs.writeFileSync(this.path, content);
  }
  /** Swift refuses bytes that are not UTF-8; Kotlin replaces them. */
  async text() {
    return new TextDecoder("utf-8", { fatal: isIos }).decode(fs.readFileSync(this.path));
  }
  rename(name) {
    const target = path.join(path.dirname(this.path), name);
    if (fs.existsSync(target)) throw new Error("The destination exists");
    fs.renameSync(this.path, target);
    this.path = target;
  }
  delete() {
    diskHooks.beforeDelete();
    fs.unlinkSync(this.path);
  }
}

class FileSystemDirectory extends Entry {
  create({ idempotent }) {
    if (!idempotent || !this.exists) fs.mkdirSync(this.path);
  }
  /** Neither system lists in order. */
  listAsRecords() {
    return fs
      .readdirSync(this.path)
      .reverse()
      .map((name) => ({ isDirectory: false, uri: pathToFileURL(path.join(this.path, name)).href }));
  }
}

export const nativeFileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: pathToFileURL(documents).href,
  // A bare path, as the Swift gives it.
  appleSharedContainers: isIos ? { "group.test": appGroup } : undefined,
};

export function removeFolders() {
  fs.rmSync(root, { recursive: true, force: true });
}

/** As after a fresh install: there is no inbox yet. */
export function resetFolders() {
  Object.values(diskHooks).forEach((hook) => hook.mockReset());
  removeFolders();
  for (const folder of [documents, appGroup]) fs.mkdirSync(folder, { recursive: true });
}

/** The kinds of the files in the inbox. */
export function inboxKinds() {
  const names = fs.existsSync(inboxPath) ? fs.readdirSync(inboxPath) : [];
  return names.map((name) => path.extname(name).slice(1)).sort();
}
