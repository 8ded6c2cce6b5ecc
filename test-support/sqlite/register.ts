import Module from "node:module";
import { dirname, join } from "node:path";

import { nativeModule } from "./nativeModule";

// Import this first, and the storage code runs in plain Node as it does under Jest.
const build = dirname(require.resolve("expo-sqlite"));
const { require: load } = Module.prototype;

globalThis.__DEV__ = false;

Module.prototype.require = function (name) {
  if (name === "expo-sqlite") return load.call(this, join(build, "SQLiteDatabase.js"));
  if (this.path === build && name === "./ExpoSQLite") return nativeModule;
  if (this.path === build && name === "react-native") return { Platform: { OS: "ios" } };
  return load.call(this, name);
};
