import { rmSync } from "node:fs";

import * as standIn from "./nativeModule";

// These stay the same objects after jest.resetModules(), as native code outlives a reload.
jest.doMock("./nativeModule", () => standIn);
jest.doMock("../../node_modules/expo-sqlite/build/ExpoSQLite", () => standIn.nativeModule);
jest.doMock("../../node_modules/expo-sqlite/build/SQLiteDevToolsClient", () => ({
  registerDatabaseForDevToolsAsync: async () => {},
  unregisterDatabaseForDevToolsAsync: async () => {},
}));

afterAll(() => {
  rmSync(standIn.nativeModule.defaultDatabaseDirectory, { recursive: true, force: true });
});
